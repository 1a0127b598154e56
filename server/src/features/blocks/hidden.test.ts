import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { stickerId } from '../../testing/albums';
import { pathOf, publish, upload } from '../../testing/photos';
import { startExpoService } from '../../testing/push-services';
import { joinChat } from '../../testing/sockets';
import { agree, offerBody, signUpTrader, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

let expo;
beforeAll(async () => void (expo = await startExpoService()));
afterAll(() => expo.close());
const server = useServer(() => ({ env: { EXPO_PUSH_URL: expo.url } }));

async function pass(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

/** Ana and Beto, who have had every dealing that two people can have. */
async function acquaintances() {
  const ana = await signUpTrader(server, { pro: true, copies: { 'MEX 1': 5, 'MEX 2': 5 } });
  const beto = await signUpTrader(server, {
    pro: true,
    displayName: 'Beto',
    zoneId: ana.zoneId,
    copies: { 'ARG 1': 5, 'ARG 2': 5, 'ARG 3': 5 },
  });
  await pass(MINUTE);
  const { id, chatId } = await trade(ana, beto, { give: ['MEX 1'], receive: ['ARG 1'] });
  await beto.ok.post(`/offers/${id}/rating`, { stars: 5 });
  const live = await agree(ana, beto, { receive: ['ARG 3'] });
  const listing = await publish(beto, 'ARG 2');
  const photo = await upload(beto, chatId);
  await beto.ok.post(`/chats/${chatId}/messages`, { mediaId: photo.id });
  const { token } = await beto.ok.post(`/albums/${beto.album.id}/share-link`);

  const lists = [
    '/matches',
    `/planner?albumId=${ana.album.id}`,
    `/stickers/${stickerId('ARG 2')}/holders`,
    '/chats',
    '/offers',
    '/listings',
    '/alerts',
    `/albums/${ana.album.id}/stats`,
    `/collectors/${ana.id}/ratings`,
  ];
  const pages = [
    `/collectors/${beto.id}`,
    `/collectors/${beto.id}/ratings`,
    ...['', '/messages', '/events', '/spares'].map((part) => `/chats/${chatId}${part}`),
    `/listings/${listing.id}`,
    pathOf(listing.photoUrl),
    pathOf(photo.url),
    `/shared-lists/${token}`,
  ];
  async function whereAnaSeesBeto() {
    const seen = [];
    for (const path of lists)
      if (JSON.stringify(await ana.ok.get(path)).includes('Beto')) seen.push(path);
    for (const path of pages) if ((await ana.get(path)).status !== 404) seen.push(path);
    return seen;
  }
  expect(await whereAnaSeesBeto()).toEqual([...lists, ...pages]);
  const afterwards = [...lists, ...pages].filter((path) => path !== '/offers');
  return { ana, beto, chatId, live, listing, token, whereAnaSeesBeto, afterwards };
}

test.each([
  {
    how: 'Ana blocks Beto',
    hide: (ana, beto) => ana.ok.post('/blocks', { userId: beto.id }),
    undo: (ana, beto) => ana.ok.delete(`/blocks/${beto.id}`),
  },
  {
    how: 'Beto blocks Ana',
    hide: (ana, beto) => beto.ok.post('/blocks', { userId: ana.id }),
    undo: (ana, beto) => beto.ok.delete(`/blocks/${ana.id}`),
  },
  {
    how: 'Beto is suspended',
    hide: (_ana, beto) => server.command('people', 'suspend', beto.email),
    undo: (_ana, beto) => server.command('people', 'reinstate', beto.id),
  },
])(
  'when $how, she neither sees, reaches nor hears from him until it is undone',
  async ({ hide, undo }) => {
    const { ana, beto, chatId, live, listing, token, whereAnaSeesBeto, afterwards } =
      await acquaintances();
    const phone = `ExponentPushToken[${ana.id}]`;
    await ana.ok.put('/push/device', { channel: 'expo', token: phone });
    const socket = await joinChat(server.url, chatId, ana.token);
    await beto.ok.post(`/chats/${chatId}/messages`, { body: 'A parting shot' });
    await beto.album.set({ 'ARG 9': 2 });

    await hide(ana, beto);
    await pass(20 * MINUTE);
    expect.soft(await whereAnaSeesBeto()).toEqual([]);
    expect.soft(expo.taken.filter(({ to }) => to === phone)).toEqual([]);
    expect(await socket.closed).toBe(1008);
    expect(await ana.ok.get('/inbox')).toMatchObject({ unread: 0, slotsUsed: 0 });
    expect((await ana.ok.get('/alerts')).unread).toBe(0);
    expect((await ana.ok.get(`/albums/${ana.album.id}/stats`)).scarcity.collectors).toBe(0);
    expect((await ana.ok.get(`/offers/${live.id}`)).status).toBe('cancelled');
    for (const [path, body] of [
      ['/chats', { userId: beto.id }],
      ['/chats', { userId: beto.id, shareToken: token }],
      ['/chats', { userId: beto.id, listingId: listing.id }],
      [`/chats/${chatId}/messages`, { body: 'Hello?' }],
      [`/chats/${chatId}/offers`, offerBody({ give: ['MEX 2'] })],
    ]) {
      expect((await ana.post(path, body)).status, JSON.stringify(body)).toBe(404);
    }
    await expect(upload(ana, chatId)).rejects.toThrow('404');

    await undo(ana, beto);
    expect(await whereAnaSeesBeto()).toEqual(afterwards);
    expect((await ana.ok.get(`/chats/${chatId}`)).status).toBe('closed');
  },
);
