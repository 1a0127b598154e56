import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { scopeOf } from '../../platform/context';
import { signUp } from '../../testing/people';
import { pathOf, plainPhoto, upload } from '../../testing/photos';
import { useServer } from '../../testing/use-server';
import { encodePhoto } from './encode-photo';
import { erasePhotos } from './erase';
import { media } from './schema';
import { draftOf, withFiles } from './store';

const server = useServer();

const post = async (person, bytes?, headers?) =>
  person.post('/media?purpose=listing', bytes ?? (await plainPhoto()), headers);
const statusOf = async (person, photo) => (await person.get(pathOf(photo.url))).status;

async function filesOf({ id }) {
  const paths = [];
  for await (const path of server.context.files.list()) if (path.includes(id)) paths.push(path);
  return paths;
}

async function chatOfTwo() {
  const ana = await signUp(server);
  const ben = await signUp(server, { zoneId: ana.zoneId });
  return { ana, ben, chat: await ana.ok.post('/chats', { userId: ben.id }) };
}

test('a listing photo is for signed-in people who are not blocked, and for no shared cache', async () => {
  const [ana, ben] = [await signUp(server), await signUp(server)];
  const photo = await upload(ana);
  expect(await filesOf(ana)).toEqual([`listings/${ana.id}/${photo.id}.jpg`]);

  const { status, headers } = await ben.get(pathOf(photo.url));
  expect([status, headers.get('Content-Type')]).toEqual([200, 'image/jpeg']);
  expect(headers.get('Cache-Control')).toContain('private');
  expect(headers.get('Vary')).toContain('Authorization');
  expect(await statusOf(server.guest, photo)).toBe(401);
  await ana.ok.post('/blocks', { userId: ben.id });
  expect([await statusOf(ben, photo), await statusOf(ana, photo)]).toEqual([404, 200]);
});

test("a chat photo is sent and read by the chat's members alone", async () => {
  const { ana, ben, chat } = await chatOfTwo();
  const stranger = await signUp(server);
  const photo = await upload(ana, chat.id);
  expect(await filesOf(chat)).toEqual([`chat/${chat.id}/${photo.id}.jpg`]);
  expect([await statusOf(ben, photo), await statusOf(stranger, photo)]).toEqual([200, 404]);
  await expect(upload(stranger, chat.id)).rejects.toThrow('404');
});

test('an upload repeated with its key, even at the same moment, stores one photo', async () => {
  const ana = await signUp(server);
  const again = () => post(ana, undefined, { 'Idempotency-Key': 'photo' });
  const replies = [...(await Promise.all([again(), again()])), await again()];
  expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(replies[0].body));
  expect(await filesOf(ana)).toEqual([`listings/${ana.id}/${replies[0].body.id}.jpg`]);
});

test('the 31st upload in a minute is refused, and files that were no image count too', async () => {
  const ana = await signUp(server);
  for (let sent = 0; sent < 29; sent++)
    expect((await post(ana, Buffer.from('no'))).status).toBe(415);
  expect((await post(ana)).status).toBe(200);
  const { status, headers } = await post(ana);
  expect([status, headers.get('Retry-After')]).toEqual([429, '60']);
  server.clock.advance(MINUTE);
  expect((await post(ana)).status).toBe(200);
});

test('a person stores 2 GB of photos and no more, and a refused one leaves no file', async () => {
  const ana = await signUp(server);
  const { id } = await upload(ana);
  const [{ bytes }] = await server.context.db.select().from(media).where(eq(media.id, id));
  await server.context.db
    .update(media)
    .set({ bytes: 2 ** 31 - bytes })
    .where(eq(media.id, id));

  expect((await post(ana)).status).toBe(200);
  const { status, body } = await post(ana);
  expect([status, body.error.limit]).toEqual([413, 'photoBytesPerPerson']);
  expect(await filesOf(ana)).toHaveLength(2);
});

test('an upload that nothing uses is cleared away, and one in a message stays', async () => {
  const { ana, chat } = await chatOfTwo();
  const [sent, unused] = [await upload(ana, chat.id), await upload(ana, chat.id)];
  await ana.ok.post(`/chats/${chat.id}/messages`, { mediaId: sent.id });
  server.clock.advance(7 * DAY);
  await server.runJobs();
  expect(await statusOf(ana, unused)).toBe(200);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect(await filesOf(chat)).toEqual([`chat/${chat.id}/${sent.id}.jpg`]);
});

test('a file whose process died before recording it is removed within the hour', async () => {
  const caller = scopeOf({ ...server.context, userId: 'died' });
  const draft = draftOf(caller, { purpose: 'scan' }, await encodePhoto(await plainPhoto()));
  await new Promise((written) => void withFiles(caller, [draft], () => new Promise(written)));
  expect(await filesOf({ id: 'died' })).toHaveLength(1);
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(await filesOf({ id: 'died' })).toEqual([]);
});

test("erasing a person's photos hides them at once and then removes the files", async () => {
  const [ana, ben] = [await signUp(server), await signUp(server)];
  const photo = await upload(ana);
  await server.transact((scope) => erasePhotos(scope, ana.id));
  expect(await statusOf(ben, photo)).toBe(404);
  await server.runJobs();
  expect(await filesOf(ana)).toEqual([]);
});

test('sample photos exist only in the demo', async () => {
  expect((await (await signUp(server)).get('/demo/samples/national-teams')).status).toBe(404);
});
