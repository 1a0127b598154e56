import { describe, expect, test } from 'vitest';
import { DAY } from '@sticker-trade/core/limits/durations';
import { readSettings } from '../../platform/settings';
import { prepare } from '../../prepare';
import { signUp } from '../../testing/people';
import { makePro } from '../../testing/plans';
import { useServer } from '../../testing/use-server';
import { users } from '../accounts/schema';
import { planOf, proSince } from './fragments';
import { recordEveryonePro } from './everyone-pro';
import { setProUntil } from './periods';

const plan = async (person) => (await person.ok.get('/me')).plan;

describe('a local server', () => {
  const server = useServer();
  const since = ({ id }) =>
    server.transact(
      async (scope) =>
        (
          await scope.db
            .select({ at: proSince(scope, id) })
            .from(users)
            .limit(1)
        )[0].at,
    );

  test('a test purchase gives PRO for its period, once per key, and a second adds to it', async () => {
    server.clock.set('2026-07-15T12:00:00Z');
    const ana = await signUp(server);
    const { seller, plans } = await ana.ok.get('/billing/plans');
    expect([seller, plans[0]]).toEqual([
      'test',
      { id: 'pro-monthly', period: 'month', price: 49, currency: 'MXN' },
    ]);
    const buy = (key) =>
      ana.ok.post('/billing/purchase', { planId: plans[0].id }, { 'Idempotency-Key': key });

    await buy('first');
    await buy('first');
    expect(await ana.ok.post('/billing/restore')).toMatchObject({
      plan: 'pro',
      proUntil: '2026-08-15T12:00:00.000Z',
    });
    expect((await buy('second')).proUntil).toBe('2026-09-15T12:00:00.000Z');
    expect((await ana.post('/billing/purchase', { planId: 'gold' })).status).toBe(404);

    server.clock.set('2026-09-15T11:59:59.999Z');
    expect(await plan(ana)).toBe('pro');
    server.clock.advance(1);
    expect(await plan(ana)).toBe('free');
  });

  test('periods that overlap are one stretch, and a lapse starts another', async () => {
    const ana = await signUp(server);
    const start = server.clock.now();
    await makePro(server, ana, 10);
    server.clock.advance(5 * DAY);
    await ana.ok.post('/billing/purchase', { planId: 'pro-monthly' });
    server.clock.advance(20 * DAY);
    expect(await since(ana)).toEqual(start);

    server.clock.advance(20 * DAY);
    expect(await since(ana)).toBeNull();
    await makePro(server, ana);
    expect(await since(ana)).toEqual(server.clock.now());
  });

  test('the operator grants PRO through a day and revokes it', async () => {
    const ana = await signUp(server);
    const granted = await server.command(
      'pro',
      'grant',
      ` ${ana.email.toUpperCase()}`,
      '--until',
      '2030-12-31',
    );
    expect(granted.out).toBe(`${ana.email} is PRO until 2030-12-31T23:59:59.999Z.\n`);
    expect(await plan(ana)).toBe('pro');

    for (const [person, day, cause] of [
      [ana.id, '2030-02-30', 'is not a day'],
      [ana.id, '31/12/2030', 'is not a day'],
      [ana.id, '2020-01-01', 'has passed'],
      ['nobody@example.test', '2030-12-31', 'Nobody has signed in'],
    ]) {
      expect(await server.command('pro', 'grant', person, '--until', day)).toMatchObject({
        status: 1,
        error: expect.stringContaining(cause),
      });
    }
    await server.command('pro', 'revoke', ana.id);
    expect(await plan(ana)).toBe('free');
  });

  test('one setting makes everyone PRO, and only a server started without it downgrades them', async () => {
    const ana = await signUp(server);
    const restartWith = (EVERYONE_PRO) =>
      recordEveryonePro({
        ...server.context,
        settings: Object.assign(server.context.settings, { EVERYONE_PRO }),
      });
    await restartWith(true);
    const start = server.clock.now();
    // What a command does first, in a shell that lacks the setting.
    await prepare({ ...server.context, settings: readSettings({}) });
    server.clock.advance(DAY);
    await restartWith(true);
    expect(await ana.ok.get('/me')).toMatchObject({ plan: 'pro', proUntil: null });
    expect(await since(ana)).toEqual(start);

    await restartWith(false);
    expect(await ana.ok.get('/me')).toMatchObject({
      plan: 'free',
      proUntil: server.clock.now().toISOString(),
    });
  });
});

describe('a public server with no store', () => {
  const server = useServer({
    env: { PUBLIC_URL: 'https://stickers.example.test', PRO_INSTRUCTIONS: 'Ask the treasurer.' },
  });

  test('no request makes anyone PRO, and the Paywall gets the operator’s words', async () => {
    const ana = await signUp(server);
    expect(await ana.ok.get('/billing/plans')).toMatchObject({
      seller: 'operator',
      plans: [],
      instructions: 'Ask the treasurer.',
    });
    expect((await ana.post('/billing/purchase', { planId: 'pro-monthly' })).body.error.code).toBe(
      'purchase-unavailable',
    );
    const event = { type: 'INITIAL_PURCHASE', app_user_id: ana.id };
    expect(
      (await server.guest.post('/billing/revenuecat', { event }, { Authorization: '' })).status,
    ).toBe(404);
    await ana.post('/billing/restore');
    await ana.patch('/me', { plan: 'pro', proUntil: '2099-01-01T00:00:00Z', verified: true });
    await server.runJobs();
    expect(await ana.ok.get('/me')).toMatchObject({ plan: 'free', verified: false });
  });

  test('a test purchase from when the server was local counts for nothing', async () => {
    const { id } = await signUp(server);
    const plans = await server.transact(async (scope) => {
      await setProUntil(scope, { userId: id, source: 'test', until: new Date('2099-01-01') });
      return [await planOf({ ...scope, settings: readSettings({}) }, id), await planOf(scope, id)];
    });
    expect(plans).toEqual(['pro', 'free']);
  });
});
