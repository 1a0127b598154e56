import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@sticker-trade/core/limits/durations';
import { takeLease } from './features/chats/socket-leases';
import { queryRows } from './platform/db/database';
import { setScene } from './testing/scene';
import { useServer } from './testing/use-server';

const server = useServer();

/** What expires, by the day on which it is gone. */
const EXPIRING = [
  [2, ['email_codes', 'passkey_challenges', 'rate_windows', 'socket_leases']],
  [8, ['idempotency_keys']],
  [41, ['scans']],
  [61, ['alerts']],
  [91, ['edit_answers']],
];

async function emptyTables() {
  const empty = [];
  for (const table of EXPIRING.flatMap(([, tables]) => tables)) {
    const rows = await queryRows(server.context.db, sql`select 1 from ${sql.identifier(table)}`);
    if (rows.length === 0) empty.push(table);
  }
  return empty;
}

test('rows and uploads go when they have expired and no sooner, and photos in use stay', async () => {
  const { owner, ids } = await setScene(server);
  await owner.ok.delete('/push/device');
  await server.guest.ok.post('/auth/email/start', { email: owner.email });
  await server.guest.ok.post('/auth/passkey/options');
  const edit = { id: 'tap', stickerId: ids.sticker, copies: 5, stamp: 1 };
  await owner.ok.post(`/albums/${ids.album}/inventory`, { edits: [edit] });
  await server.transact((scope) =>
    takeLease({ ...scope, userId: owner.id, signInId: ids.device }, ids.chat),
  );

  const start = server.clock.now().getTime();
  const gone = [];
  for (const [day, tables] of [[0, []], ...EXPIRING]) {
    server.clock.set(new Date(start + day * DAY + MINUTE));
    await server.runJobs();
    gone.push(...tables);
    expect(await emptyTables(), `on day ${day}`).toEqual(gone);
  }
  const photos = [ids.unusedPhoto, ids.scanPhoto, ids.listingPhoto, ids.chatPhoto];
  const files = [];
  for await (const path of server.context.files.list()) files.push(path);
  expect(photos.filter((id) => files.join().includes(id))).toEqual([
    ids.listingPhoto,
    ids.chatPhoto,
  ]);
  expect(
    files.filter((path) => path.startsWith('scans/')),
    "the sticker's own crop",
  ).toHaveLength(1);
});
