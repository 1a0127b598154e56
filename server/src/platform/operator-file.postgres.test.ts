import { truncateSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scratchFile } from '../testing/scratch-file';
import { useServer } from '../testing/use-server';

const server = useServer();

test.each([
  ['catalog import large', 20],
  ['zones import', 2048],
])('%s refuses a file over %i MB', async (command, megabytes) => {
  const file = scratchFile(server, '');
  truncateSync(file, megabytes * 2 ** 20 + 1);
  expect(await server.command(...command.split(' '), file)).toMatchObject({
    status: 1,
    error: expect.stringContaining(`limit of ${megabytes} MB`),
  });
});

test('a catalog holds 2,000 stickers and no more', async () => {
  function load(length) {
    const rows = ['number', ...Array.from({ length }, (_, at) => at + 1)];
    return server.command('catalog', 'import', 'full', scratchFile(server, rows.join('\n')));
  }
  expect((await load(2001)).error).toMatch(/holds 2,?000 at most/);
  expect((await load(2000)).status).toBe(0);
});
