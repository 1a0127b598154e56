import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { everyonesView } from '../../testing/views';
import { restoreBackup } from './restore';

const FIXTURES = join(import.meta.dirname, 'fixtures');

describe.each(readdirSync(FIXTURES))('a backup written by version %s', (version) => {
  const server = useServer();

  test('opens, and everyone sees all that they saw then', async () => {
    await restoreBackup(server.context, join(FIXTURES, version, 'backup.tar.gz'));
    const seen = JSON.parse(gunzipSync(readFileSync(join(FIXTURES, version, 'seen.json.gz'))));
    expect(Object.keys(seen)).not.toEqual([]);
    expect(await everyonesView(server)).toMatchObject(seen);
  });
});
