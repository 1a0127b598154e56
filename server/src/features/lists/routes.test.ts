import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { useServer } from '../../testing/use-server';
import { users } from '../accounts/schema';

const server = useServer();

async function sharer() {
  const ana = await signUp(server, { displayName: 'Ana' });
  const link = `/albums/${(await startAlbum(ana, { 'MEX 1': 3, 'ARG 2': 1 })).id}/share-link`;
  const { token } = await ana.ok.post(link);
  return { ana, link, token, page: `/shared-lists/${token}` };
}

test('a share link shows a name and lists to anyone, and nothing more', async () => {
  const { ana, link, token, page } = await sharer();
  expect(await server.guest.ok.get(page)).toEqual({
    userId: ana.id,
    displayName: 'Ana',
    catalogId: 'national-teams',
    copies: { [stickerId('MEX 1')]: 3, [stickerId('ARG 2')]: 1 },
  });
  expect(await ana.ok.post(link)).toEqual({ token });
});

test('only its owner can see or revoke a link, and a revoked one never works again', async () => {
  const { ana, link, token, page } = await sharer();
  const beto = await signUp(server);
  for (const verb of ['get', 'post', 'delete']) expect((await beto[verb](link)).status).toBe(404);
  await ana.ok.delete(link);
  expect(await ana.ok.get(link)).toEqual({ token: null });
  expect((await ana.ok.post(link)).token).not.toBe(token);
  expect((await server.guest.get(page)).status).toBe(404);
});

test('a link lets someone far away start a chat, until it is revoked', async () => {
  const { ana, link, token } = await sharer();
  const [beto, caro] = [await signUp(server), await signUp(server)];
  const chat = { userId: ana.id, shareToken: token };
  expect((await beto.post('/chats', chat)).status).toBe(200);
  await ana.ok.delete(link);
  expect((await caro.post('/chats', chat)).status).toBeGreaterThanOrEqual(400);
});

test('a link is hidden by a block, by the adult box and by suspension', async () => {
  const { ana, link, page } = await sharer();
  const beto = await signUp(server);
  await ana.ok.post('/blocks', { userId: beto.id });
  expect((await beto.get(page)).status).toBe(404);

  await ana.ok.patch('/me', { adult: false });
  expect((await server.guest.get(page)).status).toBe(404);
  expect((await ana.post(link)).body.error.code).toBe('adult-required');

  await ana.ok.patch('/me', { adult: true });
  expect((await server.guest.get(page)).status).toBe(200);
  await server.context.db
    .update(users)
    .set({ suspendedAt: server.clock.now() })
    .where(eq(users.id, ana.id));
  expect((await server.guest.get(page)).status).toBe(404);
});

test('list read prints the reading, or one line on what is wrong', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'list-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const read = async (content, catalog = 'national-teams') => {
    await writeFile(join(folder, 'list.txt'), content);
    return server.command('list', 'read', catalog, join(folder, 'list.txt'));
  };
  expect(JSON.parse((await read('Faltan México 3, 21\nRepetidas arg17 x2')).out)).toEqual({
    missing: ['MEX 3'],
    owned: [],
    duplicates: { 'ARG 17': 2 },
    rest: null,
    unread: ['21'],
  });
  expect(await read('', 'nope')).toMatchObject({
    status: 1,
    error: 'error: There is no catalog nope. See: catalog list\n',
  });
  expect((await read(' '.repeat(204_801))).error).toContain('200 KB');
  expect((await read(Buffer.from('México 3', 'latin1'))).error).toContain('UTF-8');
});
