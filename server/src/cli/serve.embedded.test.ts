import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { createClient } from '../testing/client';
import { freePort } from '../testing/free-port';
import { FROM_BUNDLE, runProcess, spawnServer, temporaryFolder } from '../testing/process';

describe('the built command, from an empty data folder', () => {
  const root = temporaryFolder();
  // Deeper than a socket's path may be.
  const DATA_DIR = join(root, 'a-long-name-'.repeat(10));
  const command = (...args) => runProcess(args, { DATA_DIR, PORT: '0' }, FROM_BUNDLE);
  let server, METRICS_PORT;

  beforeAll(async () => {
    METRICS_PORT = String(await freePort());
    server = await spawnServer({ DATA_DIR, METRICS_PORT }, { command: FROM_BUNDLE });
  });
  afterAll(async () => {
    await server.stop('SIGKILL');
    rmSync(root, { recursive: true });
  });

  test('says where its data is, and serves the gazetteer and the reference', async () => {
    expect(server.printed.out).toContain(DATA_DIR);
    expect((await server.guest.ok.get('/zones?text=Londres')).zones[0].label).toMatch(/^London, /);
    expect((await server.guest.ok.get('/openapi.json')).paths).toHaveProperty(['/me', 'patch']);
  });

  test('serves metrics on their own port alone', async () => {
    await server.guest.ok.get('/catalogs/liga-mx');
    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="GET",route="/api/catalogs/:id",status="200"} 1',
    );
    expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('http_request');
  });

  test('runs commands inside the server, through a socket that only its owner can use', async () => {
    expect(statSync(join(DATA_DIR, 'control.sock')).mode & 0o777).toBe(0o600);
    const file = join(root, 'backup.tar.gz');
    expect(await command('backup', file)).toMatchObject({
      status: 0,
      out: expect.stringContaining(file),
    });
    expect(readFileSync(file).length).toBeGreaterThan(1e6);
    expect(await command('backup', join(root, 'no-such-folder', 'backup'))).toMatchObject({
      status: 1,
      error: `error: There is no folder ${join(root, 'no-such-folder')}.\n`,
    });
  });

  test.each([['serve'], ['sql', 'select 1'], ['restore', 'any']])(
    'refuses %s on the same folder',
    async (...args) => {
      expect(await command(...args)).toMatchObject({
        status: 1,
        error: expect.stringContaining('Stop it first'),
      });
    },
  );

  test('keeps every acknowledged write through kill -9', async () => {
    const { token } = await server.signIn('killed@example.test');
    const person = createClient(server.url, token);
    const album = await person.ok.post('/albums', { catalogId: NATIONAL_TEAMS.id });
    const acknowledged = [];
    const waiting = NATIONAL_TEAMS.stickers.map(({ id }) => id).values();
    async function tap() {
      for (const stickerId of waiting) {
        await person.ok.post(`/albums/${album.id}/inventory`, {
          edits: [{ stickerId, copies: 2, stamp: Date.now() }],
        });
        if (acknowledged.push(stickerId) === 40) void server.stop('SIGKILL');
      }
    }
    await Promise.allSettled([tap(), tap(), tap()]);
    await server.stop('SIGKILL');

    server = await spawnServer({ DATA_DIR }, { command: FROM_BUNDLE });
    const { items } = await createClient(server.url, token).ok.get(`/albums/${album.id}/inventory`);
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);
    expect(items.map(({ stickerId }) => stickerId)).toEqual(expect.arrayContaining(acknowledged));
  });

  test('stops cleanly on SIGTERM, after which the console opens', async () => {
    expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, error: '' });
    expect((await command('sql', 'select email from users')).out).toContain('killed@example.test');
    expect(await command('sql', 'select nothing')).toMatchObject({
      status: 1,
      error: 'error: column "nothing" does not exist\n',
    });
  });

  test.each([
    [{ HOST: '0.0.0.0' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'https://stickers.example' }, 'SMTP_URL'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ TRUSTED_PROXIES: 'caddy' }, 'TRUSTED_PROXIES'],
  ])('will not start with %o, and names %s in one line', async (env, name) => {
    const { status, error } = await runProcess(['serve'], { DATA_DIR, ...env }, FROM_BUNDLE);
    expect(status).toBe(1);
    expect(error).toMatch(new RegExp(`^error: .*${name}.*\n$`));
  });
});
