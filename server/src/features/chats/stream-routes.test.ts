import { expect, test, vi } from 'vitest';
import { startServer } from '../../server';
import { sendRaw, UPGRADE } from '../../testing/raw-request';
import { joinChat } from '../../testing/sockets';
import { agree, openChat, signUpTrader } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function neighbours(count) {
  const first = await signUpTrader(server, { copies: { 'MEX 2': 2 } });
  const rest = Array.from({ length: count - 1 }, () =>
    signUpTrader(server, { zoneId: first.zoneId }),
  );
  return [first, ...(await Promise.all(rest))];
}
const say = (person, chatId, body) => person.ok.post(`/chats/${chatId}/messages`, { body });

test('the socket delivers each event in order, to members only', async () => {
  const [ana, beto, caro] = await neighbours(3);
  const chatId = await openChat(ana, beto);
  await expect(joinChat(server.url, chatId)).rejects.toThrow('401');
  await expect(joinChat(server.url, chatId, caro.token)).rejects.toThrow('404');
  const socket = await joinChat(server.url, chatId, beto.token, { asBrowser: true });
  await say(ana, chatId, 'Live');
  await agree(ana, beto, { give: ['MEX 2'] });
  expect(await socket.received(4)).toMatchObject([
    { type: 'message', seq: 2, message: { body: 'Live' } },
    { type: 'offer-updated', seq: 3 },
    { type: 'message', seq: 4, message: { type: 'offer' } },
    { type: 'offer-updated', seq: 5, offer: { status: 'accepted' } },
  ]);
  await ana.ok.post(`/chats/${chatId}/close`);
  expect((await socket.received(5))[4]).toEqual({ type: 'chat-updated' });
  await socket.close();
});

test('a request that offers HTTP/2 is served as HTTP/1.1, with its body', async () => {
  const [ana, beto] = await neighbours(2);
  const path = `/api/chats/${await openChat(ana, beto)}/messages`;
  const headers = {
    Authorization: `Bearer ${beto.token}`,
    'Content-Type': 'application/json',
    Connection: 'Upgrade, HTTP2-Settings',
    Upgrade: 'h2c',
    'HTTP2-Settings': 'AAMAAABk',
  };
  const body = JSON.stringify({ body: 'From Java' });
  const sent = await sendRaw(server.url, { method: 'POST', path, headers, body });
  expect(sent.text).toContain('From Java');
  const read = await sendRaw(server.url, { method: 'GET', path, headers });
  expect(read).toMatchObject({ status: 200, text: expect.stringContaining('From Java') });
});

test('a handshake whose Connection header a proxy replaced is refused', async () => {
  const [ana, beto] = await neighbours(2);
  const reply = await sendRaw(server.url, {
    method: 'GET',
    path: `/api/chats/${await openChat(ana, beto)}/stream`,
    headers: { ...UPGRADE, Connection: 'close', Authorization: `Bearer ${ana.token}` },
  });
  expect(reply).toMatchObject({ status: 400, text: expect.stringContaining('WebSocket') });
});

test('a socket ends at once on sign-out and on a block', async () => {
  const [ana, beto, caro] = await neighbours(3);
  const hers = await joinChat(server.url, await openChat(ana, beto), ana.token);
  const his = await joinChat(server.url, await openChat(beto, caro), beto.token);
  await ana.ok.post('/auth/sign-out');
  expect(await hers.closed).toBe(1008);
  await caro.ok.post('/blocks', { userId: beto.id });
  expect(await his.closed).toBe(1008);
});

test('ten sockets a person is counted over all servers, and each server delivers', async () => {
  const [ana, beto] = await neighbours(2);
  const chatId = await openChat(ana, beto);
  const other = await startServer(server.context, { runJobs: false });
  const origins = [server.url, `http://127.0.0.1:${other.port}`];
  const join = (n) => joinChat(origins[n % 2], chatId, ana.token);
  const sockets = await Promise.all(Array.from({ length: 10 }, (_, n) => join(n)));
  await expect(join(0)).rejects.toThrow('429');
  await sockets.pop().close();
  sockets.push(await vi.waitFor(() => join(0)));

  await say(beto, chatId, 'To all');
  for (const socket of sockets) {
    expect(await socket.received(1)).toMatchObject([{ message: { body: 'To all' } }]);
    await socket.close();
  }
  await other.close();
});
