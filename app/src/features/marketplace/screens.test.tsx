import { takePhoto } from '@/testing/fake-camera';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { albumReplies, stickerId } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { ListingScreen } from './listing-screen';
import { MarketScreen } from './market-screen';
import { NewListingScreen } from './new-listing-screen';

const listing = (id, number) => ({
  id,
  sellerId: 'ben',
  stickerId: stickerId(number),
  photoUrl: '/api/media/m',
  priceText: '25',
  currency: 'MXN',
  status: 'active',
  createdAt: '2026-06-01T12:00:00.000Z',
  sticker: { number, playerName: '', team: 'Mexico', sectionCode: 'MEX' },
  seller: { userId: 'ben', displayName: 'Ben', ratingAvg: 0, ratingCount: 0 },
  distanceKm: 3,
  missing: true,
});
const pageOf = (listings, next = null) => ({ listings, radiusKm: 5, next });
const button = (name) => screen.findByRole('button', { name });

test('the market says that it handles no money, pages its listings, and gates Sell', async () => {
  const pages = ({ query }) =>
    query.cursor ? pageOf([listing('b', 'MEX 3')]) : pageOf([listing('a', 'MEX 2')], '1.a');
  renderScreen(<MarketScreen />, { replies: { 'GET /listings': pages } });
  expect(await screen.findByText('≤ 3 km · Ben')).toBeOnTheScreen();
  expect(screen.getByText(/handles no money/)).toBeOnTheScreen();

  fireEvent.press(await button('Show more'));
  expect(await screen.findByText(/MEX 3/)).toBeOnTheScreen();
  fireEvent.press(await button('Sell a duplicate'));
  const params = { limit: 'listings' };
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/paywall', params });
});

test('offline, the market says so', () => {
  renderScreen(<MarketScreen />, { online: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a listing offers Report and Block, and a sold one no Contact', async () => {
  const sold = { ...listing('a', 'MEX 2'), status: 'sold' };
  renderScreen(<ListingScreen />, { params: { id: 'a' }, replies: { 'GET /listings/a': sold } });
  fireEvent.press(await button('Report listing'));
  const params = { kind: 'listing', id: 'a' };
  expect(router.push).toHaveBeenCalledWith({ pathname: '/report', params });
  expect(await button('Block seller')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Contact' })).toBeNull();
});

test('Publish waits for a photo, and names a missing price or a wrong currency', async () => {
  const { requests } = renderScreen(<NewListingScreen />, {
    me: { plan: 'pro' },
    params: { stickerId: stickerId('MEX 2') },
    replies: {
      ...albumReplies({ 'MEX 2': 2 }),
      'GET /listings': pageOf([]),
      'POST /media': { id: 'm', url: '/api/media/m' },
      'POST /listings': listing('made', 'MEX 2'),
    },
  });
  expect(await button('Publish')).toBeDisabled();
  await takePhoto('Add a photo');
  await waitFor(async () => expect(await button('Publish')).toBeEnabled());

  fireEvent.changeText(screen.getByLabelText('Currency'), 'MXX');
  fireEvent.press(await button('Publish'));
  expect(screen.getByText(/Write a price/)).toBeOnTheScreen();
  expect(screen.getByText('Use a code like MXN.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Price'), '2 for 30');
  fireEvent.changeText(screen.getByLabelText('Currency'), 'USD');
  fireEvent.press(await button('Publish'));
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/listings/made'));
  expect(
    requests.filter(({ route }) => route === 'POST /listings').map(({ body }) => body),
  ).toEqual([
    { stickerId: stickerId('MEX 2'), mediaId: 'm', priceText: '2 for 30', currency: 'USD' },
  ]);
});
