import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@sticker-trade/core/limits/durations';
import { RATE_LIMITS } from '@sticker-trade/core/limits/limits';
import { storedColumns } from '../features/backups/tables';
import { storeCustomers } from '../features/billing/schema';
import { queryRows } from '../platform/db/database';
import { digest } from '../platform/secrets';
import { stickerId } from '../testing/albums';
import { signIn, signUp } from '../testing/people';
import { startExpoService } from '../testing/push-services';
import { setScene, TYPED } from '../testing/scene';
import { joinChat } from '../testing/sockets';
import { openChat } from '../testing/trades';
import { useServer } from '../testing/use-server';

let expo;
beforeAll(async () => void (expo = await startExpoService()));
afterAll(() => expo.close());
const server = useServer(() => ({ env: { EXPO_PUSH_URL: expo.url } }));

/** Every other table must hold something of the scene's owner, or the sweep would prove nothing. */
const IMPERSONAL = [
  'billing_plans',
  'catalogs',
  'passkey_challenges',
  'running_backups',
  'secrets',
  'sections',
  'stickers',
  'word_rulings',
  'zone_names',
  'zone_sources',
  'zones',
];

/** The rows of every table in the database's own catalogue, and the photo store's paths, as text. */
async function everything() {
  const { db, files } = server.context;
  const stored = { files: [] };
  for await (const path of files.list()) stored.files.push(path);
  for (const table of (await storedColumns(db)).keys()) {
    const rows = await queryRows(
      db,
      sql`select to_jsonb(t)::text as row from ${sql.identifier(table)} t`,
    );
    stored[table] = rows.map(({ row }) => row);
  }
  return stored;
}

const holding = (stored, ...traces) =>
  Object.keys(stored)
    .filter((place) => stored[place].some((row) => traces.some((trace) => row.includes(trace))))
    .sort();

async function runJobsAfter(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

/** Adds what only time, a store or a quarrel leaves behind. */
async function liveOn({ owner, partner, stranger, ids }) {
  await owner.ok.delete('/push/device');
  await runJobsAfter(15 * MINUTE);
  await owner.ok.put('/push/device', { channel: 'expo', token: `ExpoPushToken[${ids.passkey}]` });
  const edit = { id: 'tap', stickerId: stickerId('MEX 11'), copies: 2, stamp: 1 };
  await owner.ok.post(`/albums/${ids.album}/inventory`, { edits: [edit] });
  await server.context.db
    .insert(storeCustomers)
    .values({ userId: owner.id, readAt: server.clock.now(), renews: true });
  await server.guest.ok.post('/auth/email/start', { email: owner.email });
  await stranger.ok.post('/reports', { kind: 'listing', id: ids.listing, reason: 'scam' });
  await owner.ok.post('/reports', { kind: 'collector', id: stranger.id, reason: 'spam' });
  await owner.ok.post('/blocks', { userId: stranger.id });
  await stranger.ok.post('/blocks', { userId: owner.id });
  await owner.ok.post(`/chats/${ids.chat}/messages`, { body: TYPED.ownerMessage });
  expect(JSON.stringify(await partner.ok.get('/alerts'))).toContain(TYPED.ownerName);
}

test('a sweep of every table and the photo store finds only what the rules keep', async () => {
  const untouched = await everything();
  const scene = await setScene(server);
  const { owner, partner, stranger, ids } = scene;
  await liveOn(scene);
  const socket = await joinChat(server.url, ids.chat, owner.token);
  const hashes = [owner.id, owner.email].flatMap((subject) => [
    digest(server.context, 'address', subject),
    ...Object.keys(RATE_LIMITS).map((limit) => digest(server.context, 'rate', limit, subject)),
  ]);
  const gone = [
    ...[owner.email, owner.zoneId, TYPED.ownerComment, TYPED.partnerComment, ...hashes],
    ...[ids.album, ids.passkey, ids.device, ids.shareToken, ids.scan, ids.scanPhoto, ids.chatPhoto],
  ];
  const personal = (places) => places.filter((place) => !IMPERSONAL.includes(place)).sort();
  const before = await everything();
  expect(personal(holding(before, owner.id, ...gone, ids.chat))).toEqual(
    personal(Object.keys(before)),
  );

  await owner.ok.delete('/me');
  expect(await socket.closed).toBe(1008);
  const committed = await everything();
  // Files cannot join a transaction: the jobs that it leaves remove them.
  committed.outbox = committed.outbox.filter((job) => !job.includes('remove-photo-files'));
  await server.runJobs();
  const left = { ...committed, files: (await everything()).files };

  expect(holding(left, ...gone)).toEqual(['zones']);
  expect(holding(left, TYPED.ownerMessage)).toEqual(['messages']);
  expect(holding(left, TYPED.ownerName, TYPED.price, ids.listing)).toEqual(['reports']);
  expect(holding(left, owner.id)).toEqual([
    'chat_members',
    'chats',
    'files',
    'idempotency_keys',
    'messages',
    'offers',
    'ratings',
    'report_photos',
    'reports',
    'users',
  ]);
  // The only stored answers that still name them are their partner's, about the offers that stay.
  for (const answer of left.idempotency_keys.filter((row) => row.includes(owner.id))) {
    const outcome = expect.stringContaining('"fromUserId"');
    expect(JSON.parse(answer)).toMatchObject({ user_id: partner.id, outcome });
  }
  expect(left.reports.map((row) => JSON.parse(row).reporter_id).sort()).toEqual(
    [stranger.id, null].sort(),
  );
  const evidence = `listings/${owner.id}/${ids.listingPhoto}.jpg`;
  expect(left.files.sort()).toEqual([`chat/${ids.chat}/${ids.partnerPhoto}.jpg`, evidence]);

  // With nobody left to keep anything, counting rows also finds what no search would recognise.
  for (const person of [partner, stranger]) await person.ok.delete('/me');
  await runJobsAfter(DAY);
  const grown = Object.entries(await everything())
    .map(([place, rows]) => [place, rows.length - untouched[place].length])
    .filter(([place, added]) => added !== 0 && place !== 'zones');
  expect(Object.fromEntries(grown)).toEqual({
    users: 3,
    idempotency_keys: 3,
    reports: 2,
    report_photos: 1,
    files: 1,
  });
});

test('a partner keeps the text, the finished trades and their figures, and live offers are cancelled', async () => {
  const { owner, partner, ids } = await setScene(server);
  const theirs = async () => [await partner.ok.get('/me'), await partner.album.copies()];
  const before = await theirs();
  await owner.ok.delete('/me');

  expect(await theirs()).toEqual(before);
  expect(await partner.ok.get(`/chats/${ids.chat}`)).toMatchObject({
    status: 'closed',
    partner: { deleted: true, displayName: '', zoneLabel: '', ratingCount: 0 },
    offers: [],
  });
  const { messages, offers } = await partner.ok.get(`/chats/${ids.chat}/messages`);
  expect(messages.find(({ id }) => id === ids.message)).toMatchObject({
    body: TYPED.ownerMessage,
    mediaId: null,
  });
  expect(
    offers
      .map(({ status }) => status)
      .sort()
      .join(),
  ).toBe('cancelled,cancelled,cancelled,completed,completed');
  expect((await partner.ok.get(`/collectors/${partner.id}/ratings`)).ratings).toMatchObject([
    { stars: 4, comment: '', raterName: '' },
  ]);
  for (const path of ['/matches', '/listings', '/alerts', '/offers']) {
    expect(JSON.stringify(await partner.ok.get(path))).not.toContain(owner.id);
  }
  expect((await partner.post('/chats', { userId: owner.id })).status).toBe(404);
});

test('every sign-in ends, a retry gets the first answer, and the address starts a new account', async () => {
  const ana = await signUp(server);
  const tablet = await signIn(server, ana.email);
  const leave = (device, key) => device.delete('/me', undefined, { 'Idempotency-Key': key });
  const replies = [...(await Promise.all([leave(ana, 'a'), leave(ana, 'a')]))];
  const again = await signIn(server, ana.email);
  replies.push(await leave(ana, 'a'), await leave(ana, 'b'), await leave(tablet, 'a'));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 401, 401]);
  expect(replies[2].body).toEqual({ ok: true });
  expect(again.id).not.toBe(ana.id);
  expect(await again.ok.get('/me')).toMatchObject({ displayName: '', zoneId: null });
});

test('a chat that a block hid stays hidden when the blocked person leaves', async () => {
  const ana = await signUp(server);
  const beto = await signUp(server, { zoneId: ana.zoneId });
  await openChat(ana, beto);
  await ana.ok.post('/blocks', { userId: beto.id });
  await beto.ok.delete('/me');
  expect((await ana.ok.get('/chats')).chats).toEqual([]);
});

test('a fault at the last step leaves everything as it was', async () => {
  const { owner } = await setScene(server);
  const { db } = server.context;
  const before = await everything();
  await db.execute(
    sql`alter table users add constraint stuck check (deleted_at is null) not valid`,
  );
  const { status } = await owner.delete('/me');
  await db.execute(sql`alter table users drop constraint stuck`);
  expect(status).toBe(500);
  expect(await everything()).toEqual(before);
});
