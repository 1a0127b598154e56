import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { Refusal } from '@sticker-trade/core/errors/failures';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderScreen } from '@/testing/render-screen';
import { CollectorScreen } from './collector-screen';
import { MatchesScreen } from './matches-screen';

const ana = {
  ...{ userId: 'ana', displayName: 'Ana', zoneLabel: 'Americana', distanceKm: 2 },
  ...{ ratingAvg: 4.5, ratingCount: 2, completedTrades: 2, partnerCount: 2 },
  ...{ verified: false, lastActive: 'today', deleted: false },
};
const pageOf = (...matches) => ({ 'GET /matches': { matches, radiusKm: 5, next: null } });

test('a match row tells both directions and the distance, and opens the collector', async () => {
  renderScreen(<MatchesScreen />, { replies: pageOf({ ...ana, theyHave: 41, theyNeed: 38 }) });
  expect(await screen.findByLabelText('You get 41, they get 38')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('≤ 2 km · Active today'));
  expect(router.push).toHaveBeenCalledWith('/collectors/ana');
});

test('with no matches, the list can be shared', async () => {
  renderScreen(<MatchesScreen />, { replies: pageOf() });
  fireEvent.press(await screen.findByRole('button', { name: 'Share my list' }));
  expect(router.push).toHaveBeenCalledWith('/lists/share');
});

test('offline, Matches says so', () => {
  renderScreen(<MatchesScreen />, { online: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('Collector detail lists the stickers of each direction', async () => {
  const theyHave = [NATIONAL_TEAMS.stickers[9].id];
  renderScreen(<CollectorScreen />, {
    params: { id: 'ana' },
    replies: {
      'GET /collectors/ana': {
        ...ana,
        albums: [{ catalogId: 'national-teams', theyHave, theyNeed: [] }],
      },
      'GET /collectors/ana/ratings': { ratings: [], next: null },
      'GET /catalogs/national-teams': NATIONAL_TEAMS,
    },
  });
  expect(await screen.findByLabelText('MEX 1')).toBeOnTheScreen();
  expect(screen.getByText('They already have all your duplicates.')).toBeOnTheScreen();
});

test.each([
  ['collector', 'ana', 'More', 'Block Ana'],
  ['rating', 'stars', /Beto/, 'Block Beto'],
])('Block and Report are two taps from a %s', async (kind, id, menu, block) => {
  const rating = { id: 'stars', raterId: 'beto', raterName: 'Beto', stars: 1, comment: 'Liar' };
  renderScreen(<CollectorScreen />, {
    params: { id: 'ana' },
    replies: {
      'GET /collectors/ana': { ...ana, albums: [] },
      'GET /collectors/ana/ratings': {
        ratings: [{ ...rating, createdAt: '2026-06-01T12:00:00Z' }],
        next: null,
      },
    },
  });
  await screen.findByText('Liar');
  fireEvent.press(screen.getByRole('button', { name: menu }));
  expect(await screen.findByText(block)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Report'));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/report', params: { kind, id } });
});

test('someone blocked or deleted cannot be traded with', async () => {
  renderScreen(<CollectorScreen />, {
    params: { id: 'ana' },
    replies: { 'GET /collectors/ana': new Refusal({ code: 'not-found' }) },
  });
  expect(await screen.findByText('This collector is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Start trade')).toBeNull();
});
