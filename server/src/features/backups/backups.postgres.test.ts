import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR } from '@sticker-trade/core/limits/durations';
import { signUp } from '../../testing/people';
import { upload } from '../../testing/photos';
import { temporaryFolder } from '../../testing/process';
import { signUpTrader, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { everyonesView } from '../../testing/views';
import { users } from '../accounts/schema';
import { seedDemo } from '../demo/seed';
import { writeBackup } from './backup';
import { restoreBackup } from './restore';

const embedded = useServer({ clusterUrl: undefined });
const [postgres, copy] = [useServer(), useServer()];
const folder = temporaryFolder();
const file = join(folder, 'backup.tar.gz');

beforeAll(async () => {
  await seedDemo(embedded.context, { crowd: 2 });
  expect(await embedded.command('backup', file)).toMatchObject({ status: 0, error: '' });
});
afterAll(() => rmSync(folder, { recursive: true }));

async function storedFiles({ context }) {
  const paths = [];
  for await (const path of context.files.list()) paths.push(path);
  return paths;
}

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -2000)],
  ['without its last bytes', (bytes) => bytes.subarray(0, -4)],
  [
    'with one byte changed',
    (bytes) => bytes.fill(bytes.at(-3000) ^ 1, bytes.length - 3000, bytes.length - 2999),
  ],
  ['that is some other file', () => Buffer.from('number,playerName')],
])('a backup %s is refused, and changes nothing', async (_, damage) => {
  const damaged = join(folder, 'damaged');
  writeFileSync(damaged, damage(readFileSync(file)));
  await expect(restoreBackup(postgres.context, damaged)).rejects.toThrow('is not a whole backup');
  expect(await postgres.context.db.$count(users)).toBe(0);
  expect(await storedFiles(postgres)).toEqual([]);
});

test("a failed move to PostgreSQL leaves the embedded server's photos in their store", async () => {
  const damaged = join(folder, 'damaged');
  writeFileSync(damaged, readFileSync(file).subarray(0, -4));
  const sameStore = { ...postgres.context, files: embedded.context.files };
  await expect(restoreBackup(sameStore, damaged)).rejects.toThrow('is not a whole backup');
  expect(await storedFiles(embedded)).toHaveLength(6);
});

test('a backup of the embedded database restores onto PostgreSQL, where everyone sees the same', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await restoreBackup(postgres.context, file)).toMatchObject({ photos: 6 });
  expect(await everyonesView(postgres)).toEqual(await everyonesView(embedded));
});

test('the restored database takes new trades, and refuses a second restore', async () => {
  const one = await signUpTrader(postgres, { pro: true, copies: { 'MEX 1': 2 } });
  const two = await signUpTrader(postgres, { zoneId: one.zoneId });
  expect((await trade(one, two, { give: ['MEX 1'] })).status).toBe('completed');
  await expect(restoreBackup(postgres.context, file)).rejects.toThrow('already has data');
});

test('a photo that is removed while a backup runs is still in that backup', async () => {
  await upload(await signUp(postgres, { pro: true }));
  const before = await storedFiles(postgres);
  postgres.clock.advance(9 * DAY);
  const get = async (path) => postgres.runJobs().then(() => postgres.context.files.get(path));
  await writeBackup({ ...postgres.context, files: { ...postgres.context.files, get } }, file);
  await restoreBackup(copy.context, file);
  expect((await storedFiles(copy)).sort()).toEqual(before.sort());

  postgres.clock.advance(HOUR);
  await postgres.runJobs();
  expect(await storedFiles(postgres)).toHaveLength(before.length - 1);
});
