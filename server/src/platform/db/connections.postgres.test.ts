import { sql } from 'drizzle-orm';
import { expect, inject, test, vi } from 'vitest';
import { createDatabase } from '../../testing/postgres-cluster';
import { useServer } from '../../testing/use-server';
import { newId } from '../ids';
import { publish, RECONNECTED } from './bus';
import { queryRows } from './database';
import { openPostgres } from './postgres';

const server = useServer();

test('processes that start together migrate once', async () => {
  const url = await createDatabase(inject('clusterUrl'), `empty_${newId()}`);
  const opened = await Promise.all([1, 2, 3].map(() => openPostgres(url, server.context.log)));
  const applied = sql`select hash from drizzle.__drizzle_migrations`;
  expect(await queryRows(opened[0].db, applied)).toEqual(
    await queryRows(server.context.db, applied),
  );
  await Promise.all(opened.map(({ close }) => close()));
});

test('the server and its bus come back after every connection is dropped', async () => {
  const { bus, db } = server.context;
  const [reconnected, heard] = [vi.fn(), vi.fn()];
  bus.subscribe(RECONNECTED, reconnected);
  bus.subscribe({ name: 'test' }, heard);
  await Promise.all([1, 2, 3].map(() => server.guest.ok.get('/health')));
  await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

  await vi.waitFor(() => expect(reconnected).toHaveBeenCalled(), 20_000);
  await server.transact((scope) => publish(scope, { name: 'test' }, 'after'));
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith('after'), 20_000);
  expect((await server.guest.get('/health')).status).toBe(200);
});
