import { beforeAll, describe, expect, test } from 'vitest';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { createClient } from '../../testing/client';
import { useServer } from '../../testing/use-server';
import { seedDemo } from './seed';

describe('the demo', () => {
  const server = useServer({ demo: true });
  beforeAll(() => seedDemo(server.context, { crowd: 10 }));

  async function enter(id) {
    const { token, userId } = await server.guest.ok.post('/demo/sign-in', { id });
    return { ...createClient(server.url, token), id: userId };
  }
  async function liveOffer(person) {
    const { chats } = await person.ok.get('/chats');
    const { messages } = await person.ok.get(
      `/chats/${chats.find(({ status }) => status === 'open').id}/messages`,
    );
    return `/offers/${messages.findLast(({ offerId }) => offerId).offerId}`;
  }

  test('draws backs for any album, and fronts and pages for the sample album alone', async () => {
    const carla = await enter('scanner');
    expect((await carla.ok.get('/demo/samples/sample-cup')).samples).toContain('fronts');
    expect((await carla.get('/demo/samples/liga-mx/fronts')).status).toBe(404);
    const { uri } = await carla.ok.get('/demo/samples/liga-mx/backs');
    expect(uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  test("has Ana and Beto as each other's best swap, among people marked as samples", async () => {
    const [ana, beto] = [await enter('ana'), await enter('beto')];
    const { matches } = await ana.ok.get('/matches');
    expect(matches[0].userId).toBe(beto.id);
    expect((await beto.ok.get('/matches')).matches[0].userId).toBe(ana.id);
    expect(matches.filter(({ displayName }) => !displayName.endsWith('(sample)'))).toEqual([]);
    expect((await ana.ok.get('/listings')).listings).toHaveLength(6);
  });

  test('has a newcomer, and collectors whom only a PRO reaches', async () => {
    expect(await (await enter('newcomer')).ok.get('/me')).toMatchObject({ zoneId: null });
    async function farthest(id) {
      const { matches } = await (await enter(id)).ok.get('/matches?radiusKm=50');
      return Math.max(...matches.map(({ distanceKm }) => distanceKm));
    }
    expect(await farthest('ana')).toBeLessThanOrEqual(5);
    expect(await farthest('seller')).toBeGreaterThanOrEqual(8);
  });

  test('has free accounts at the scan and chat limits', async () => {
    const ana = await enter('ana');
    expect(await (await enter('noScans')).ok.get('/me')).toMatchObject({
      plan: 'free',
      scansUsed: 10,
    });
    expect((await (await enter('twoChats')).post('/chats', { userId: ana.id })).status).toBe(402);
  });

  test('has a stale offer, a tenth trade one tap away, and a reservation with minutes left', async () => {
    const [stale, veteran, reserver] = [
      await enter('staleOffer'),
      await enter('nineTrades'),
      await enter('reservation'),
    ];
    expect((await stale.post(`${await liveOffer(stale)}/accept`)).status).toBe(409);

    expect(await veteran.ok.get('/me')).toMatchObject({ completedTrades: 9, verified: false });
    expect((await veteran.ok.post(`${await liveOffer(veteran)}/complete`)).give).toHaveLength(3);
    expect(await veteran.ok.get('/me')).toMatchObject({ completedTrades: 10, verified: true });

    const reservation = await liveOffer(reserver);
    expect((await reserver.ok.get(reservation)).status).toBe('reserved');
    server.clock.advance(2 * MINUTE);
    expect((await reserver.ok.get(reservation)).status).toBe('accepted');
    expect((await (await enter('reservation')).ok.get(reservation)).status).toBe('reserved');
  });
});

describe('any other server', () => {
  const server = useServer();

  test('has no sample accounts', async () => {
    expect((await server.guest.get('/demo/accounts')).status).toBe(404);
    expect((await server.guest.post('/demo/sign-in', { id: 'ana' })).status).toBe(404);
  });
});
