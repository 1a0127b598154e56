import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { albumReplies, stickerId } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { PlannerScreen } from './planner-screen';

const swapWith = (displayName, give, receive) => ({
  userId: displayName,
  displayName,
  distanceKm: 2,
  ratingAvg: 0,
  ratingCount: 0,
  give: [stickerId(give)],
  receive: [stickerId(receive)],
});
const replies = {
  ...albumReplies(),
  'GET /planner': {
    swaps: [swapWith('Beto', 'MEX 2', 'ARG 4'), swapWith('Caro', 'MEX 3', 'ARG 5')],
    radiusKm: 5,
  },
  'POST /chats': { id: 'chat' },
};

test('each planned swap opens its chat with the offer filled in', async () => {
  renderScreen(<PlannerScreen />, { replies });
  await screen.findByText('Meet these 2 collectors and get 2 new stickers');
  fireEvent.press(screen.getAllByText('Make this offer')[1]);
  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/chats/chat/compose',
      params: { give: stickerId('MEX 3'), receive: stickerId('ARG 5') },
    }),
  );
});

test('a third partner on the free plan opens the Paywall', async () => {
  renderScreen(<PlannerScreen />, { replies });
  fireEvent.press(await screen.findByLabelText('Increase People to meet'));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { limit: 'plannerPartners' },
  });
});
