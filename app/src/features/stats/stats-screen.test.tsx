import { fireEvent, screen } from '@testing-library/react-native';
import { albumReplies, stickerId } from '@/testing/album';
import { router } from '@/testing/fake-router';
import { renderScreen } from '@/testing/render-screen';
import { StatsScreen } from './stats-screen';

const STATS = {
  sections: [{ code: 'MEX', owned: 14, total: 20 }],
  tradesByMonth: [{ month: '2026-07', trades: 3 }],
  topPartners: [{ collector: { userId: 'gone', displayName: '', deleted: true }, trades: 3 }],
  packets: { size: 7, expected: 1042, gained: 12, saved: 9 },
  scarcity: {
    ...{ radiusKm: 50, collectors: 8, spares: [] },
    missing: [{ stickerId: stickerId('ARG 17'), holders: 1, seekers: 6 }],
  },
};
const patiently = [{}, { timeout: 10_000 }];

test('every chart says its figures in words too', async () => {
  const replies = { ...albumReplies(), 'GET /albums/album/stats': STATS };
  renderScreen(<StatsScreen />, { replies, me: { plan: 'pro' } });
  expect(await screen.findByText('1,042', ...patiently)).toBeVisible();
  expect(screen.getByLabelText('July 2026: 3 trades')).toBeVisible();
  for (const text of ['14/20', 'Deleted user', '1 spare · 6 need']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a free collector is offered PRO', async () => {
  renderScreen(<StatsScreen />, { replies: albumReplies() });
  fireEvent.press(await screen.findByText('See PRO', ...patiently));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { limit: 'stats' },
  });
});
