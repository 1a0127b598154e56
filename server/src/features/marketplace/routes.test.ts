import { expect, test } from 'vitest';
import { DAY, SECOND } from '@sticker-trade/core/limits/durations';
import { startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { publish, upload } from '../../testing/photos';
import { makePro } from '../../testing/plans';
import { agree, propose, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';

const server = useServer();

async function collector(zoneId, copies = {}, profile = {}) {
  const person = await signUp(server, { zoneId, ...profile });
  return {
    ...person,
    album: await startAlbum(person, copies),
    sees: async (query = '') =>
      (await person.ok.get(`/listings?${query}`)).listings.map(({ sticker }) => sticker.number),
    statusOf: async ({ id }) => (await person.ok.get(`/listings/${id}`)).status,
  };
}

async function market(copies = { 'MEX 2': 3 }) {
  const town = newTown(server);
  const seller = await collector(await town(), copies, { pro: true });
  return { town, seller, buyer: await collector(await town(2.5), { 'MEX 2': 1 }) };
}

test('a listing needs PRO, a spare, a photo of its own, a short price and an ISO currency', async () => {
  const { seller, buyer } = await market({ 'MEX 2': 2, 'MEX 3': 1 });
  const terms = {
    stickerId: stickerId('MEX 2'),
    mediaId: (await upload(seller)).id,
    priceText: 'x'.repeat(30),
    currency: ' mxn',
  };
  const refusal = async (change, person = seller) =>
    (await person.post('/listings', { ...terms, ...change })).body.error;

  expect(await refusal({}, buyer)).toEqual({ code: 'plan-limit', limit: 'listings' });
  expect(await refusal({ stickerId: stickerId('MEX 3') })).toEqual({ code: 'no-spare-to-sell' });
  expect(await refusal({ mediaId: (await upload(buyer)).id })).toEqual({ code: 'not-found' });
  for (const change of [
    { mediaId: undefined },
    { priceText: 'x'.repeat(31) },
    { currency: 'ABC' },
  ]) {
    expect(await refusal(change)).toMatchObject({ code: 'invalid' });
  }

  const replies = await Promise.all([1, 2].map(() => seller.post('/listings', terms)));
  const [made, second] = replies.sort((a, b) => a.status - b.status).map(({ body }) => body);
  expect(made).toMatchObject({ sellerId: seller.id, currency: 'MXN', status: 'active' });
  expect(second.error).toEqual({ code: 'already-listed', listingId: made.id });
});

test('people see listings within their own radius, with a distance and no position', async () => {
  const { town, seller, buyer } = await market();
  await publish(seller, 'MEX 2');
  const [listing] = (await buyer.ok.get('/listings')).listings;
  expect(listing).toMatchObject({ distanceKm: 3, priceText: '25', missing: false });
  expect(JSON.stringify(listing)).not.toMatch(/"lat"|"lng"|@example/);
  expect(await buyer.sees('radiusKm=2')).toEqual([]);
  expect(await seller.sees('mine=false')).toEqual([]);

  const far = await collector(await town(8));
  expect(await far.sees('radiusKm=50')).toEqual([]);
  await makePro(server, far);
  expect(await far.sees()).toEqual(['MEX 2']);
  await far.ok.patch('/me', { radiusKm: 7 });
  expect(await far.sees()).toEqual([]);
});

test('search finds a code or a team in either language, and can keep to what is missing', async () => {
  const { seller, buyer } = await market({ 'MEX 2': 2, 'GER 7': 2 });
  await publish(seller, 'MEX 2');
  await publish(seller, 'GER 7');
  expect(await buyer.sees('text=mex-02')).toEqual(['MEX 2']);
  expect(await buyer.sees('text=alemania')).toEqual(['GER 7']);
  expect(await buyer.sees('text=zzz')).toEqual([]);
  expect(await buyer.sees('missing=true')).toEqual(['GER 7']);
});

test('pages give every listing once, newest first, also among those made together', async () => {
  const numbers = ['MEX', 'BRA', 'ARG'].flatMap((team) =>
    Array.from({ length: 17 }, (_, n) => `${team} ${n + 1}`),
  );
  const { seller, buyer } = await market(Object.fromEntries(numbers.map((number) => [number, 2])));
  const { id: mediaId } = await upload(seller);
  for (const number of numbers) {
    if (number === 'ARG 17') server.clock.advance(SECOND);
    await publish(seller, number, { mediaId });
  }
  const first = await buyer.ok.get('/listings');
  const second = await buyer.ok.get(`/listings?cursor=${first.next}`);
  const seen = [...first.listings, ...second.listings].map(({ sticker }) => sticker.number);
  expect([seen[0], first.listings.length, second.next]).toEqual(['ARG 17', 50, null]);
  expect(seen.sort()).toEqual(numbers.sort());
});

test('a block, or a withdrawn age declaration, hides a listing', async () => {
  const { town, seller, buyer } = await market();
  const other = await collector(await town());
  const { id } = await publish(seller, 'MEX 2');
  await seller.ok.post('/blocks', { userId: buyer.id });
  expect([await buyer.sees(), await other.sees()]).toEqual([[], ['MEX 2']]);
  expect((await buyer.get(`/listings/${id}`)).status).toBe(404);

  await seller.ok.patch('/me', { adult: false });
  expect(await other.sees()).toEqual([]);
  expect((await seller.get('/listings')).body.error.code).toBe('adult-required');
});

test('only the seller edits or removes a listing, and only while it is active', async () => {
  const { seller, buyer } = await market();
  const path = `/listings/${(await publish(seller, 'MEX 2')).id}`;
  const meddling = [buyer.patch(path, {}), buyer.delete(path), buyer.post(`${path}/sold`, {})];
  expect((await Promise.all(meddling)).map(({ status }) => status)).toEqual([404, 404, 404]);

  const photo = await upload(seller);
  expect(await seller.ok.patch(path, { priceText: '20', mediaId: photo.id })).toMatchObject({
    priceText: '20',
    currency: 'MXN',
    photoUrl: photo.url,
  });
  expect((await seller.ok.delete(path)).status).toBe('removed');
  expect((await seller.patch(path, { priceText: '15' })).status).toBe(409);
  expect(await buyer.sees()).toEqual([]);
});

test('a listing goes with the last spare, and a new spare does not bring it back', async () => {
  const { seller } = await market();
  const listing = await publish(seller, 'MEX 2');
  await seller.album.set({ 'MEX 2': 2 });
  expect(await seller.statusOf(listing)).toBe('active');
  await seller.album.set({ 'MEX 2': 1 });
  await seller.album.set({ 'MEX 2': 2 });
  expect(await seller.statusOf(listing)).toBe('removed');
});

test('Sold elsewhere takes one spare, once, and counts no trade', async () => {
  const { seller } = await market({ 'MEX 2': 2 });
  const listing = await publish(seller, 'MEX 2');
  const replies = await Promise.all(
    [1, 2].map(() => seller.post(`/listings/${listing.id}/sold`, {})),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await seller.statusOf(listing)).toBe('sold');
  expect(await seller.album.copies()).toEqual({ 'MEX 2': 1 });
  expect((await seller.ok.get('/me')).completedTrades).toBe(0);
});

test('Sold to a free buyer in a chat is a one-sided offer, which moves the spare', async () => {
  const { seller, buyer } = await market({ 'MEX 5': 2 });
  const listing = await publish(seller, 'MEX 5');
  const chat = await buyer.ok.post('/chats', { userId: seller.id, listingId: listing.id });
  await seller.ok.post(`/listings/${listing.id}/sold`, { chatId: chat.id });
  expect(await seller.album.copies()).toEqual({ 'MEX 5': 2 });

  const { offerId } = (await buyer.ok.get(`/chats/${chat.id}/messages`)).messages.at(-1);
  expect(await buyer.ok.post(`/offers/${offerId}/accept`)).toMatchObject({
    give: [stickerId('MEX 5')],
    receive: [],
  });
  for (const person of [seller, buyer]) await person.ok.post(`/offers/${offerId}/complete`);
  expect(await seller.album.copies()).toEqual({ 'MEX 5': 1 });
  expect(await buyer.album.copies()).toMatchObject({ 'MEX 5': 1 });
  expect(await seller.statusOf(listing)).toBe('sold');
});

test('a trade that takes the last spare removes the listing', async () => {
  const { seller, buyer } = await market({ 'MEX 5': 2 });
  const listing = await publish(seller, 'MEX 5');
  await trade(seller, buyer, { give: ['MEX 5'] });
  expect(await seller.statusOf(listing)).toBe('removed');
});

test('Sold in a chat neither repeats an offer for that sticker nor replaces another trade', async () => {
  const { seller, buyer } = await market({ 'MEX 5': 3, 'MEX 6': 2, 'MEX 7': 2 });
  const { id, chatId } = await agree(buyer, seller, { receive: ['MEX 5', 'MEX 6'] });
  async function offersAfterSelling(number) {
    await seller.ok.post(`/listings/${(await publish(seller, number)).id}/sold`, { chatId });
    return (await buyer.ok.get(`/chats/${chatId}`)).offers;
  }
  expect(await offersAfterSelling('MEX 5')).toMatchObject([{ id }]);
  await propose(buyer, seller, { receive: ['MEX 5'], replacesId: id });
  expect(await offersAfterSelling('MEX 7')).toMatchObject([
    { id },
    { give: [stickerId('MEX 7')], replacesId: null },
  ]);
});

test('listings outlive a renewal, go the moment PRO lapses, and stay gone after it', async () => {
  const { seller, buyer } = await market();
  const listing = await publish(seller, 'MEX 2');
  server.clock.advance(20 * DAY);
  await makePro(server, seller, 30);
  server.clock.advance(30 * DAY - 1);
  expect(await buyer.sees()).toEqual(['MEX 2']);
  server.clock.advance(1);
  expect([await buyer.sees(), await seller.statusOf(listing)]).toEqual([[], 'removed']);

  server.clock.advance(SECOND);
  await makePro(server, seller);
  expect([await buyer.sees(), await seller.statusOf(listing)]).toEqual([[], 'removed']);
  await publish(seller, 'MEX 2');
  expect(await seller.sees('mine=true')).toEqual(['MEX 2', 'MEX 2']);
  expect(await buyer.sees()).toEqual(['MEX 2']);
});
