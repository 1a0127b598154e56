import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Animated } from 'react-native';
import { albumReplies, stickerId } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { VirtualAlbumScreen } from './virtual-album-screen';

// The browser test watches the leaf turn.
jest.spyOn(Animated, 'timing').mockReturnValue({ start: () => undefined });

const button = (name) => screen.findByRole('button', { name });

async function openBook(layout) {
  const photos = ['MEX 2', 'MEX 4'].map((n) => ({ stickerId: stickerId(n), url: '/api/media/m' }));
  renderScreen(<VirtualAlbumScreen />, {
    me: { plan: 'pro' },
    replies: { ...albumReplies({ 'MEX 2': 1 }), 'GET /albums/album/photos': { photos } },
  });
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout } });
}

test('a phone opens at the page of the newest photo, where only an owned sticker shows its photo', async () => {
  await openBook({ width: 360, height: 600 });
  expect(await button('MEX 4, missing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /MEX 11/ })).toBeNull();

  fireEvent.press(await button('MEX 2, owned, with your photo'));
  fireEvent.press(await button('Retake photo'));
  const params = { stickerId: stickerId('MEX 2') };
  expect(router.push).toHaveBeenCalledWith({ pathname: '/scan', params });
});

test('a wide window shows both facing pages', async () => {
  await openBook({ width: 1200, height: 700 });
  expect(await button('MEX 1, missing')).toBeOnTheScreen();
  expect(await button('MEX 20, missing')).toBeOnTheScreen();
});

test('a free collector is shown the way to PRO', async () => {
  renderScreen(<VirtualAlbumScreen />);
  fireEvent.press(await button('See PRO'));
  const params = { limit: 'virtualAlbum' };
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/paywall', params });
});
