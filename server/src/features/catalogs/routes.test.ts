import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { STARTER_CATALOGS } from '@sticker-trade/core/catalogs/starters';
import { prepare } from '../../prepare';
import { useServer } from '../../testing/use-server';

const server = useServer();
const run = (statement: string) =>
  server.context.db.execute(sql.raw(statement)).catch((error) => Promise.reject(error.cause));
const liga = () => server.guest.ok.get('/catalogs/liga-mx');

test('a new database serves the three starters whole', async () => {
  const { catalogs } = await server.guest.ok.get('/catalogs');
  expect(catalogs).toEqual(STARTER_CATALOGS.map(({ sections, stickers, ...summary }) => summary));
  for (const starter of STARTER_CATALOGS) {
    expect(await server.guest.ok.get(`/catalogs/${starter.id}`)).toEqual(starter);
  }
  expect((await server.guest.get('/catalogs/none')).status).toBe(404);
});

test('a phone revalidates for free until a correction in plain SQL, which a restart keeps', async () => {
  const tag = (await server.guest.get('/catalogs/liga-mx')).headers.get('ETag');
  const again = () => server.guest.get('/catalogs/liga-mx', undefined, { 'If-None-Match': tag });
  await run(`update catalogs set name = 'Europe' where id = 'champions-league'`);
  expect((await again()).status).toBe(304);

  await run(
    `update stickers set player_name = 'Ana' where catalog_id = 'liga-mx' and number = '5'`,
  );
  await prepare(server.context);
  expect((await again()).body.stickers[4]).toMatchObject({ number: '5', playerName: 'Ana' });
  expect((await server.guest.ok.get('/catalogs/champions-league')).name).toBe('Europe');
});

test('stickers inserted in plain SQL get the next positions, even after a retirement', async () => {
  await run(`update stickers set retired = true where catalog_id = 'liga-mx' and number = '327'`);
  await run(
    `insert into stickers (catalog_id, number) values ('liga-mx', 'X1'), ('liga-mx', 'X2')`,
  );
  expect((await liga()).stickers.slice(-3)).toMatchObject([
    { number: '326', position: 325, page: 37 },
    { number: 'X1', position: 327, id: 'liga-mx:327', page: 38, row: 1, column: 1 },
    { number: 'X2', position: 328, id: 'liga-mx:328', page: 38, row: 1, column: 2 },
  ]);
});

test.each([
  [`delete from stickers where id = 'liga-mx:0'`, 'retired = true'],
  [`update stickers set position = 900 where id = 'liga-mx:0'`, 'permanent'],
  [`update stickers set id = 'other' where id = 'liga-mx:0'`, 'permanent'],
  [`insert into stickers (catalog_id, number) values ('national-teams', 'mex-01')`, 'is_unique'],
])('plain SQL that would cost someone a count is refused: %s', async (statement, cause) => {
  await expect(run(statement)).rejects.toThrow(cause);
});
