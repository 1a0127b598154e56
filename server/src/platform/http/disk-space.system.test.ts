import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { startAlbum } from '../../testing/albums';
import { createClient } from '../../testing/client';
import { plainPhoto } from '../../testing/photos';
import { FROM_SOURCE, spawnServer, temporaryFolder } from '../../testing/process';

test('a full disk refuses writes by name, keeps reads going, and leaves nothing half written', async () => {
  // The server gets a small disk of its own, which this process reaches through /proc.
  const DATA_DIR = temporaryFolder();
  const mount = 'mount -t tmpfs -o size=200m small "$DATA_DIR" && exec "$@"';
  const server = await spawnServer(
    { DATA_DIR },
    { command: ['unshare', '-rm', 'sh', '-c', mount, 'sh', ...FROM_SOURCE] },
  );
  onTestFinished(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));
  const disk = `/proc/${server.pid}/root${DATA_DIR}`;
  const person = createClient(server.url, (await server.signIn('full@example.test')).token);
  const album = await startAlbum(person, { 'MEX 1': 2 });

  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(`${disk}/filler`, Buffer.alloc(bavail * bsize));
  const edits = NATIONAL_TEAMS.stickers.map(({ id }) => ({
    stickerId: id,
    copies: 3,
    stamp: Date.now(),
  }));
  for (const reply of [
    await person.post(`/albums/${album.id}/inventory`, { edits }),
    await person.post('/media?purpose=listing', await plainPhoto()),
  ]) {
    expect(reply).toMatchObject({ status: 507, body: { error: { code: 'storage-full' } } });
  }
  expect(await album.copies()).toEqual({ 'MEX 1': 2 });
  expect(server.printed.error).toContain('The disk is full');

  rmSync(`${disk}/filler`);
  await album.set({ 'MEX 2': 1 });
  expect(await album.copies()).toEqual({ 'MEX 1': 2, 'MEX 2': 1 });
});
