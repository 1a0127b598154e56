import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('a commit syncs the log to the disk, and a read syncs nothing', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await server.transact(({ db }) => db.execute(sql`insert into secrets values ('synced', '')`));
  expect(fsync).toHaveBeenCalled();
  fsync.mockClear();
  await server.context.db.execute(sql`select 1`);
  expect(fsync).not.toHaveBeenCalled();
  fsync.mockRestore();
});
