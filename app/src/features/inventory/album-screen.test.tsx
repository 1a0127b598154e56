import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { albumReplies, stickerId } from '@/testing/album';
import { router } from '@/testing/fake-router';
import { renderScreen } from '@/testing/render-screen';
import { useAlbumPreferences } from './album-preferences';
import { AlbumScreen } from './album-screen';
import { AlbumsScreen } from './albums-screen';

const press = async (label) => {
  const control = await screen.findByLabelText(label, {}, { timeout: 10_000 });
  await act(async () => fireEvent.press(control));
};
const paywall = (limit) => ({ pathname: '/paywall', params: { limit } });

beforeEach(() => void useAlbumPreferences.setState({ locked: false, tapMode: 'cycle' }));

test('a tap that the device cannot save does not show, and says so', async () => {
  renderScreen(<AlbumScreen />, { replies: albumReplies() });
  await press('FWC 1, missing');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  await press('FWC 1, owned');
  expect(screen.getByText(/couldn't save that/)).toBeVisible();
  expect(screen.getByLabelText('FWC 1, owned')).toBeVisible();
});

test('a locked grid ignores taps, and once unlocked further taps can add spares', async () => {
  useAlbumPreferences.setState({ locked: true, tapMode: 'add' });
  renderScreen(<AlbumScreen />, { replies: albumReplies({ 'FWC 1': 2 }) });
  await press('FWC 1, duplicate +1');
  fireEvent.press(screen.getByText('Unlock'));
  await press('FWC 1, duplicate +1');
  expect(screen.getByLabelText('FWC 1, duplicate +2')).toBeVisible();
});

test('marking a whole team keeps its duplicates, and is celebrated', async () => {
  renderScreen(<AlbumScreen />, { replies: albumReplies({ 'MEX 1': 3 }) });
  await press('Mark all of Mexico');
  await act(async () => fireEvent.press(screen.getByText('Mark the whole team owned')));
  expect(screen.getByText('Mexico complete!')).toBeVisible();
  expect(screen.getByText('20/980')).toBeVisible();
  expect(screen.getByLabelText('MEX 1, duplicate +2')).toBeVisible();
});

test.each([
  ['free', router.navigate, paywall('listings')],
  ['pro', router.push, { pathname: '/listings/new', params: { stickerId: stickerId('FWC 1') } }],
])('Sell takes a %s collector to the right screen', async (plan, go, target) => {
  renderScreen(<AlbumScreen />, { replies: albumReplies({ 'FWC 1': 3 }), me: { plan } });
  await press('FWC 1, duplicate +2');
  fireEvent.press(screen.getByText('Sell'));
  await waitFor(() => expect(go).toHaveBeenCalledWith(target));
});

test('the picker lists every catalog, and notes provisional numbering', async () => {
  renderScreen(<AlbumsScreen />, { replies: albumReplies(), language: 'es' });
  expect(await screen.findByText('Selecciones')).toBeVisible();
  expect(screen.getAllByText(/provisional/)).toHaveLength(2);
  await press('Empezar: Liga MX');
  expect(router.navigate).toHaveBeenCalledWith(paywall('activeAlbums'));
});
