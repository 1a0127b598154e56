import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { queryRows } from './database';

const server = useServer();

test('the embedded database clears its dead rows and its log as it runs', async () => {
  const { db } = server.context;
  for (let round = 0; round < 3; round++) {
    await db.execute(sql`insert into secrets select n, '' from generate_series(1, 200) n`);
    await db.execute(sql`delete from secrets where value = ''`);
    await db.execute(sql`select pg_switch_wal(), pg_stat_force_next_flush()`);
  }
  const state = sql`select n_dead_tup::int as dead, last_analyze is not null as analysed,
      pg_current_wal_insert_lsn() - redo_lsn > 16e6 as "longLog"
    from pg_stat_user_tables, pg_control_checkpoint() where relname = 'secrets'`;
  expect(await queryRows(db, state)).toEqual([{ dead: 600, analysed: false, longLog: true }]);
  await server.runJobs();
  expect(await queryRows(db, state)).toEqual([{ dead: 0, analysed: true, longLog: false }]);
});
