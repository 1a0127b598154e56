import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BlockedScreen } from '@/features/blocks/blocked-screen';
import { RateScreen } from '@/features/ratings/rate-screen';
import { albumReplies, stickerId } from '@/testing/album';
import { chatWith, offerWith, stickersOf } from '@/testing/chats';
import { renderScreen } from '@/testing/render-screen';
import { ChecklistScreen } from './checklist-screen';
import { ComposeScreen } from './compose-screen';
import { ReserveScreen } from './reserve-screen';

const spares = (state, ...numbers) =>
  stickersOf(...numbers).map((sticker) => ({ ...sticker, state, wanted: true }));

/** Returns the function that presses a button and gives the body it sent. */
function show(element, params, status = 'accepted') {
  const offer = offerWith({ status });
  const { requests } = renderScreen(element, {
    params,
    replies: {
      ...albumReplies(),
      'GET /chats/chat': chatWith(),
      'GET /chats/chat/spares': {
        mine: [...spares('promised', 'MEX 2'), ...spares('free', 'MEX 3', 'MEX 4')],
        theirs: spares('free', 'ARG 2'),
      },
      'GET /offers/offer': offer,
      'POST /chats/chat/offers': offer,
      'POST /offers/offer/reserve': offer,
      'POST /offers/offer/rating': {},
    },
  });
  return async (label) => {
    fireEvent.press(await screen.findByText(label));
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/chats/chat'));
    return requests.find(({ route }) => route.startsWith('POST')).body;
  };
}

test('the composer opens with an even swap that skips a promised spare', async () => {
  const send = show(<ComposeScreen />, { id: 'chat' });
  expect(await send('Send offer')).toEqual({
    give: [stickerId('MEX 3')],
    receive: [stickerId('ARG 2')],
    replacesId: null,
  });
});

test('the composer takes a swap from its address, and tells of what is no longer there', async () => {
  const send = show(<ComposeScreen />, {
    id: 'chat',
    give: ['MEX 4', 'MEX 9'].map(stickerId).join(),
  });
  expect(await screen.findByText(/1 sticker is no longer available/)).toBeOnTheScreen();
  expect(await send('Send offer')).toMatchObject({ give: [stickerId('MEX 4')], receive: [] });
});

test('an absent sticker on the checklist leads to an even correction', async () => {
  const send = show(<ChecklistScreen />, { id: 'offer' });
  fireEvent.press(await screen.findByLabelText('MEX 2 is absent or damaged'));
  expect(await send('Propose 1 for 1 instead')).toEqual({
    give: [stickerId('MEX 3')],
    receive: [stickerId('ARG 2')],
    replacesId: 'offer',
  });
});

test('Reserve says to meet in public, and its time cannot be stepped past 24 hours', async () => {
  const send = show(<ReserveScreen />, { id: 'offer' });
  fireEvent.press(await screen.findByText('In 20 h'));
  expect(screen.getByText(/Meet in a public place/)).toBeOnTheScreen();
  for (let n = 0; n < 9; n++) fireEvent.press(screen.getByLabelText('Increase Meet time'));
  const hours = (Date.parse((await send('Reserve for 24 hours')).meetAt) - Date.now()) / 3_600_000;
  expect(hours).toBeGreaterThan(23.4);
  expect(hours).toBeLessThanOrEqual(24);
});

test('a rating needs stars, and takes a comment', async () => {
  const send = show(<RateScreen />, { id: 'offer' }, 'completed');
  expect(await screen.findByRole('button', { name: 'Send rating' })).toBeDisabled();
  fireEvent.press(screen.getByLabelText('4 stars'));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'On time');
  expect(await send('Send rating')).toEqual({ stars: 4, comment: 'On time' });
});

test('blocked people are listed, each with Unblock', async () => {
  const blocks = [{ userId: 'beto', displayName: 'Beto', createdAt: '2026-06-01T12:00:00.000Z' }];
  renderScreen(<BlockedScreen />, { replies: { 'GET /blocks': { blocks, next: null } } });
  expect(await screen.findByLabelText('Unblock Beto')).toBeOnTheScreen();
});
