import { expect, test } from 'vitest';
import { after, DAY, HOUR } from '@sticker-trade/core/limits/durations';
import { agree, propose, signUpTrader, statusOf, step, tradingPair } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

const server = useServer();
const SWAP = { give: ['MEX 2'], receive: ['ARG 2'] };

const neighbour = ({ zoneId }) => signUpTrader(server, { zoneId });
const inAnHour = () => ({ meetAt: after(server.clock.now(), HOUR).toISOString() });

test("a reservation holds both people's stickers, whatever their count, for 24 hours", async () => {
  const { ana, beto } = await tradingPair(server, { pro: true });
  const caro = await neighbour(ana);
  const offer = await agree(ana, beto, { give: ['MEX 3'], receive: ['ARG 2'] });
  const rival = await agree(ana, caro, { give: ['MEX 3'] });
  const waiting = await propose(ana, caro, { give: ['MEX 3'] });
  const reserved = await step(ana, offer, 'reserve', inAnHour());
  expect(reserved.body.reservedUntil).toBe(after(server.clock.now(), DAY).toISOString());

  server.clock.advance(DAY - 1);
  expect((await step(caro, waiting, 'accept')).body.error.stickers[0].reason).toBe('reserved');
  expect((await step(ana, rival, 'reserve', inAnHour())).body.error.code).toBe('stickers-short');
  await expect(propose(caro, beto, { receive: ['ARG 2'] })).rejects.toThrow('reserved');

  server.clock.advance(1);
  expect(await ana.ok.get(`/offers/${offer.id}`)).toMatchObject({
    status: 'accepted',
    reservedUntil: null,
  });
  expect((await step(beto, offer, 'release')).status).toBe(409);
  expect((await step(caro, waiting, 'accept')).status).toBe(200);
});

test('reserving takes PRO and a time within 24 hours, and either member releases', async () => {
  const { ana, beto } = await tradingPair(server, { pro: true });
  const offer = await agree(ana, beto, SWAP);
  expect((await step(beto, offer, 'reserve', inAnHour())).body.error).toEqual({
    code: 'plan-limit',
    limit: 'reservations',
  });
  const at = (ms) => ({ meetAt: after(server.clock.now(), ms).toISOString() });
  for (const body of [at(-1), at(DAY + 1), { meetAt: 'soon' }]) {
    expect((await step(ana, offer, 'reserve', body)).status).toBe(400);
  }
  expect((await step(ana, offer, 'reserve', at(DAY))).body.status).toBe('reserved');
  expect((await step(beto, offer, 'release')).body).toMatchObject({
    status: 'accepted',
    meetAt: null,
  });
});

test('a meet time is any ISO 8601 time with an offset', async () => {
  server.clock.set('2027-06-11T12:00:00Z');
  const { ana, beto } = await tradingPair(server, { pro: true });
  const offer = await agree(ana, beto, SWAP);
  const reserve = (time) => step(ana, offer, 'reserve', { meetAt: `2027-06-11T${time}` });
  for (const time of ['17:30Z', '11:30-06', '11:30:00-0600', '19:30:00.000400+02:00']) {
    expect((await reserve(time)).body.meetAt).toBe('2027-06-11T17:30:00.000Z');
    await step(ana, offer, 'release');
  }
  for (const time of ['17:30:00', '17:61Z']) expect((await reserve(time)).status).toBe(400);
});

test('reserving checks the spares again, and a reserved offer can be replaced in its own chat alone', async () => {
  const { ana, beto } = await tradingPair(server, { pro: true });
  const caro = await neighbour(ana);
  const old = await agree(ana, beto, SWAP);
  await beto.album.set({ 'ARG 2': 1 });
  expect((await step(ana, old, 'reserve', inAnHour())).body.error.code).toBe('stickers-short');
  await beto.album.set({ 'ARG 2': 2 });
  await step(ana, old, 'reserve', inAnHour());

  await expect(propose(ana, caro, { give: ['MEX 3'], replacesId: old.id })).rejects.toThrow('404');
  await agree(ana, beto, { give: ['MEX 2'], replacesId: old.id });
  expect(await statusOf(ana, old)).toBe('cancelled');
  expect((await propose(caro, beto, { receive: ['ARG 2'] })).status).toBe('proposed');
  await expect(propose(ana, beto, { ...SWAP, replacesId: old.id })).rejects.toThrow('offer-stale');
});
