import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { describe, expect, test, vi } from 'vitest';
import { after, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { signUp } from '../testing/people';
import { useServer } from '../testing/use-server';
import { defineJob, enqueue, every, handle } from './jobs/outbox';
import { createWorker } from './jobs/worker';

const server = useServer();

describe('a write with an Idempotency-Key', () => {
  const key = { 'Idempotency-Key': 'the-key' };

  test('has one effect and one answer, however late or often it is repeated', async () => {
    const person = await signUp(server);
    const rename = () => person.ok.patch('/me', { displayName: 'First' }, key);
    const [first, ...repeats] = await Promise.all([rename(), rename(), rename()]);
    await person.ok.patch('/me', { displayName: 'Second' });
    expect([...repeats, await rename()]).toEqual([first, first, first]);
    expect((await person.ok.get('/me')).displayName).toBe('Second');
  });

  test('is refused when the key comes back with another request, but not from another person', async () => {
    const [one, two] = [await signUp(server), await signUp(server)];
    await one.ok.patch('/me', { theme: 'dark' }, key);
    expect((await one.patch('/me', { theme: 'light' }, key)).status).toBe(422);
    expect(await two.ok.patch('/me', { theme: 'dark' }, key)).toMatchObject({ id: two.id });
  });
});

describe('a request', () => {
  const statusWith = (headers) =>
    new Promise((resolve) =>
      request(`${server.url}/api/health`, { headers }, (reply) =>
        resolve(reply.resume().statusCode),
      ).end(),
    );

  test.each([
    [{ Host: 'localhost:3000', Origin: 'http://localhost:8081' }, 200],
    [{ Host: 'stickers.example' }, 403],
    [{ Host: '127.0.0.1.stickers.example' }, 403],
    [{ Origin: 'https://stickers.example' }, 403],
    [{ Origin: 'null' }, 403],
    [{ 'X-Forwarded-For': '127.0.0.1' }, 403],
    [{ Forwarded: 'for=127.0.0.1' }, 403],
  ])('to a local server with %o gets %i', async (headers, status) => {
    expect(await statusWith(headers)).toBe(status);
  });

  test('that is too large, malformed or unknown gets a failure that names the cause', async () => {
    const person = await signUp(server);
    const json = { 'Content-Type': 'application/json' };
    const replies = [
      await person.patch('/me', Buffer.from('{"theme":'), json),
      await person.patch('/me', { theme: 'mauve' }),
      await person.patch('/me', Buffer.from('{"theme":"dark"}')),
      await person.get('/nothing-here'),
      await person.patch('/me', { displayName: 'x'.repeat(2 ** 20) }),
    ];
    expect(replies.map(({ body }) => body.error)).toMatchObject([
      { code: 'invalid' },
      { code: 'invalid', issues: [{ path: 'theme' }] },
      { code: 'invalid', issues: [{ message: expect.stringContaining('Content-Type') }] },
      { code: 'not-found' },
      { code: 'too-large', limit: 'jsonBytes', max: 2 ** 20 },
    ]);
  });

  test('that is refused unread leaves its connection fit for the next', async () => {
    const { host, hostname, port } = new URL(server.url);
    const body = 'x'.repeat(2 ** 20 + 1);
    let replies = '';
    const socket = connect(Number(port), hostname).on('data', (text) => (replies += text));
    socket.write(
      `POST /api/auth/email/start HTTP/1.1\r\nHost: ${host}\r\nContent-Length: ${body.length}\r\n\r\n${body}` +
        `GET /api/health HTTP/1.1\r\nHost: ${host}\r\nConnection: close\r\n\r\n`,
    );
    await once(socket, 'end');
    expect(replies.match(/HTTP\/1.1 \d+/g)).toEqual(['HTTP/1.1 413', 'HTTP/1.1 200']);
  });
});

describe('the outbox', () => {
  async function workerFor(kind, run, options?) {
    const job = defineJob(kind);
    const worker = await createWorker(server.context, [
      handle(job, (_, payload) => run(payload), options),
    ]);
    const add = (payload, timing?) =>
      server.transact((scope) => enqueue(scope, job, payload, timing));
    return { job, add, ...worker };
  }

  test('runs a committed job once among several workers, and a rolled-back one never', async () => {
    const run = vi.fn();
    const { job, add, drain } = await workerFor('once', run);
    await add({ n: 1 });
    const undone = server.transact((scope) =>
      enqueue(scope, job, { n: 2 }).then(() => Promise.reject(new Error('undone'))),
    );
    await expect(undone).rejects.toThrow('undone');
    await Promise.all([drain(), drain(), drain()]);
    server.clock.advance(HOUR);
    await drain();
    expect(run.mock.calls).toEqual([[{ n: 1 }]]);
  });

  test('leaves a job waiting while another runs, when its kind runs one at a time', async () => {
    const steps: string[] = [];
    const run = async ({ n }) => {
      steps.push(`start ${n}`);
      await drain();
      steps.push(`end ${n}`);
    };
    const { add, drain } = await workerFor('single', run, { oneAtATime: true });
    await add({ n: 1 });
    await add({ n: 2 });
    await drain();
    expect(steps).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  test('keeps only the latest job under a key, also when it arrives while one runs', async () => {
    const run = vi.fn(async ({ n }) => n === 2 && add({ n: 3 }, { key: 'k' }));
    const { add, drain } = await workerFor('keyed', run);
    await add({ n: 1 }, { key: 'k' });
    await add({ n: 2 }, { key: 'k', runAt: after(server.clock.now(), MINUTE) });
    await drain();
    expect(run).not.toHaveBeenCalled();
    server.clock.advance(MINUTE);
    await drain();
    expect(run.mock.calls).toEqual([[{ n: 2 }], [{ n: 3 }]]);
  });

  test('retries a job that replaced a running one and failed before that one ended', async () => {
    const run = vi.fn(async ({ n }) => {
      if (n === 2) throw new Error('failed');
      server.clock.advance(MINUTE);
      await add({ n: 2 }, { key: 'k' });
      await drain();
    });
    const { add, drain } = await workerFor('overtaken', run, { retries: 1 });
    await add({ n: 1 }, { key: 'k' });
    await drain();
    server.clock.advance(HOUR);
    await drain();
    expect(run.mock.calls).toEqual([[{ n: 1 }], [{ n: 2 }], [{ n: 2 }]]);
  });

  test('gives up after the retries, and logs no detail of the fault', async () => {
    const run = vi.fn().mockRejectedValue(new Error('private text'));
    const { add, drain } = await workerFor('failing', run, { retries: 3 });
    await add({});
    for (let hour = 0; hour < 6; hour++) await drain().then(() => server.clock.advance(HOUR));
    expect(run).toHaveBeenCalledTimes(4);
    expect(server.logs.join()).toContain('job failing, attempt 4');
    expect(server.logs.join()).not.toContain('private text');
  });

  test('runs recurring work once an interval, however many processes there are', async () => {
    const run = vi.fn();
    const workers = await Promise.all(
      [1, 2].map(() => createWorker(server.context, [every('hourly', HOUR, run)])),
    );
    for (let half = 0; half < 4; half++) {
      await Promise.all(workers.map(({ drain }) => drain()));
      server.clock.advance(HOUR / 2);
    }
    expect(run).toHaveBeenCalledTimes(2);
  });
});
