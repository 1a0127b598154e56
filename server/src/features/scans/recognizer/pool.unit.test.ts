import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createPool } from './pool';
import { poolSize } from './recognizer';

const folder = mkdtempSync(join(tmpdir(), 'pool-'));
const entry = join(folder, 'worker.mjs');
writeFileSync(
  entry,
  `process.on('message', (job) => {
    if (job === 'crash') process.kill(process.pid, 'SIGKILL');
    else if (job === 'hang') for (;;);
    else process.send(job === 'fail' ? { error: 'Unreadable' } : { pid: process.pid });
  });`,
);

let pool;
function start(options = {}) {
  pool = createPool({
    entry,
    workers: 1,
    maxWaiting: 2,
    timeoutMs: 30_000,
    idleMs: 30_000,
    ...options,
  });
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

afterEach(async () => {
  vi.useRealTimers();
  await pool?.close();
});
afterAll(() => rmSync(folder, { recursive: true }));

test('jobs share no more workers than the pool has, and a full queue answers busy', async () => {
  start({ workers: 2 });
  const admitted = [1, 2, 3, 4].map(() => pool.run('read'));

  await expect(pool.run('read')).rejects.toMatchObject({ failure: { code: 'busy' } });
  expect(new Set((await Promise.all(admitted)).map(({ pid }) => pid)).size).toBe(2);
  await expect(pool.run('read')).resolves.toBeDefined();
});

test.each([
  ['crash', 'SIGKILL'],
  ['fail', 'Unreadable'],
])('a %s rejects its own job, and the next one runs', async (job, message) => {
  start();
  const [first, second] = [pool.run(job), pool.run('read')];
  await expect(first).rejects.toThrow(message);
  await expect(second).resolves.toBeDefined();
});

test('a hung worker is stopped and its job rejected', async () => {
  vi.useFakeTimers();
  start();
  const hung = pool.run('hang');
  vi.advanceTimersByTime(30_000);
  await expect(hung).rejects.toThrow('took too long');
  await expect(pool.run('read')).resolves.toBeDefined();
});

test('an idle worker stops, and the next job starts another', async () => {
  start({ idleMs: 10 });
  const { pid } = await pool.run('read');
  await expect.poll(() => isRunning(pid), { timeout: 20_000 }).toBe(false);
  expect((await pool.run('read')).pid).not.toBe(pid);
});

test('closing rejects running and waiting jobs and leaves no process', async () => {
  start();
  const { pid } = await pool.run('read');
  const jobs = Promise.allSettled([pool.run('hang'), pool.run('read')]);
  await pool.close();

  expect((await jobs).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(isRunning(pid)).toBe(false);
  await expect(pool.run('read')).rejects.toMatchObject({ failure: { code: 'unavailable' } });
});

test.each([
  [1, 1, 1],
  [4, 16, 3],
  [16, 6, 2],
  [64, 256, 8],
])('%i cores and %i GB give %i workers', (cores, gigabytes, workers) => {
  expect(poolSize(cores, gigabytes * 1024 ** 3)).toBe(workers);
});
