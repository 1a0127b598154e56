import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { after, DAY, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { readSettings } from '../../platform/settings';
import { signUp } from '../../testing/people';
import { startRevenueCat } from '../../testing/revenuecat';
import { useServer } from '../../testing/use-server';
import { users } from '../accounts/schema';
import { planOf, proSince } from './fragments';

const AUTH = 'Bearer hook-secret';
let store;
beforeAll(async () => void (store = await startRevenueCat(() => server.clock.now())));
afterAll(() => store.close());
const server = useServer(() => ({
  env: {
    PUBLIC_URL: 'https://stickers.example.test',
    REVENUECAT_URL: store.url,
    REVENUECAT_SECRET_KEY: store.secretKey,
    REVENUECAT_WEBHOOK_AUTH: AUTH,
    REVENUECAT_IOS_KEY: 'appl_public',
  },
}));

let ana;
beforeEach(async () => void (ana = await signUp(server)));

const inDays = (days) => after(server.clock.now(), days * DAY);
const subscribe = (person, changes = {}) =>
  store.purchases.set(person.id, {
    purchase_date: inDays(0),
    expires_date: inDays(30),
    ...changes,
  });
const amend = (changes) => Object.assign(store.purchases.get(ana.id), changes);
const plan = async (person = ana) => (await person.ok.get('/me')).plan;
const since = () =>
  server.transact(
    async (scope) =>
      (
        await scope.db
          .select({ at: proSince(scope, ana.id) })
          .from(users)
          .limit(1)
      )[0].at,
  );

async function webhook(type, fields: object = { app_user_id: ana.id }) {
  await server.guest.ok.post(
    '/billing/revenuecat',
    { api_version: '1.0', event: { id: type, type, ...fields } },
    { Authorization: AUTH },
  );
  await server.runJobs();
}
async function pass(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

test('neither the app nor a webhook is believed until RevenueCat confirms', async () => {
  expect(await ana.ok.get('/billing/plans')).toEqual({
    seller: 'store',
    plans: [],
    storeKeys: { ios: 'appl_public', android: null },
    instructions: null,
  });
  await ana.ok.post('/billing/purchase', { planId: 'pro-monthly' });
  await webhook('INITIAL_PURCHASE', {
    app_user_id: ana.id,
    expiration_at_ms: +inDays(30),
    entitlement_ids: ['pro'],
  });
  subscribe(ana, { entitlement: 'another-app' });
  await ana.ok.post('/billing/restore');
  expect(await plan()).toBe('free');

  subscribe(ana);
  expect(await ana.ok.post('/billing/purchase', { planId: '$rc_monthly' })).toMatchObject({
    plan: 'pro',
    renews: true,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  });
});

test('a webhook needs the secret, and one about strangers or a test asks RevenueCat nothing', async () => {
  subscribe(ana);
  const event = { type: 'RENEWAL', app_user_id: ana.id };
  for (const headers of [
    {},
    { Authorization: 'Bearer wrong' },
    { Authorization: `Bearer ${ana.token}` },
  ]) {
    expect((await server.guest.post('/billing/revenuecat', { event }, headers)).status).toBe(401);
  }
  store.asked.length = 0;
  await webhook('TEST');
  await webhook('RENEWAL', { app_user_id: '$RCAnonymousID:1' });
  expect(store.asked).toEqual([]);

  await webhook('RENEWAL', {
    app_user_id: '$RCAnonymousID:1',
    aliases: ['$RCAnonymousID:1', ana.id],
  });
  expect(await plan()).toBe('pro');
});

test('events that repeat or come out of order leave what the store says now', async () => {
  subscribe(ana);
  for (const type of ['EXPIRATION', 'INITIAL_PURCHASE', 'CANCELLATION', 'EXPIRATION'])
    await webhook(type);
  expect(await plan()).toBe('pro');

  amend({ refunded_at: inDays(0) });
  for (const type of ['CANCELLATION', 'INITIAL_PURCHASE', 'RENEWAL']) await webhook(type);
  expect(await plan()).toBe('free');
});

test('a slow answer from before a refund does not bring PRO back', async () => {
  subscribe(ana);
  let release;
  store.delays.push(new Promise((resolve) => (release = resolve)));
  const restoring = ana.ok.post('/billing/restore');
  await vi.waitFor(() => expect(store.asked).toContain(ana.id), { timeout: 10_000 });
  server.clock.advance(MINUTE);
  amend({ refunded_at: inDays(0) });
  await webhook('CANCELLATION');
  release();
  expect((await restoring).plan).toBe('free');
});

test("a grant that no store has validated counts for RevenueCat's one day at most", async () => {
  subscribe(ana, { unvalidated: true });
  expect((await ana.ok.post('/billing/restore')).plan).toBe('free');
  amend({ expires_date: inDays(1) });
  await webhook('TEMPORARY_ENTITLEMENT_GRANT');
  expect(await plan()).toBe('pro');
  server.clock.advance(DAY);
  expect(await plan()).toBe('free');
});

test('a cancelled subscription lasts to its expiry and no longer', async () => {
  subscribe(ana, { unsubscribe_detected_at: inDays(0) });
  await webhook('CANCELLATION');
  server.clock.advance(30 * DAY - 1);
  expect(await ana.ok.get('/billing/entitlement')).toMatchObject({ plan: 'pro', renews: false });
  server.clock.advance(1);
  expect(await plan()).toBe('free');
});

test('a renewal leaves no lapse, even if its webhook is lost or the server was down', async () => {
  const start = inDays(0);
  subscribe(ana);
  await webhook('INITIAL_PURCHASE');

  server.clock.advance(30 * DAY);
  subscribe(ana);
  expect(await plan()).toBe('pro');
  await pass(10 * MINUTE);
  server.clock.advance(30 * DAY - 10 * MINUTE - 1);
  expect(await plan()).toBe('pro');

  subscribe(ana);
  await pass(2 * DAY);
  expect(await since()).toEqual(start);
});

test('a failed payment keeps PRO through the grace period, and subscribing again starts afresh', async () => {
  subscribe(ana);
  await webhook('INITIAL_PURCHASE');
  server.clock.advance(30 * DAY);
  amend({ billing_issues_detected_at: inDays(0), grace_period_expires_date: inDays(16) });
  await webhook('BILLING_ISSUE');
  await pass(16 * DAY - 1);
  expect(await plan()).toBe('pro');
  await pass(HOUR);
  expect(await plan()).toBe('free');

  subscribe(ana);
  await webhook('RENEWAL');
  expect(await since()).toEqual(inDays(0));
});

test('a transfer moves PRO, and moving it back does not erase the lapse', async () => {
  const beto = await signUp(server);
  subscribe(ana);
  await webhook('INITIAL_PURCHASE');
  async function transfer(from, to) {
    server.clock.advance(DAY);
    store.purchases.set(to.id, store.purchases.get(from.id)).delete(from.id);
    await webhook('TRANSFER', { transferred_from: [from.id], transferred_to: [to.id] });
  }
  await transfer(ana, beto);
  expect([await plan(ana), await plan(beto)]).toEqual(['free', 'pro']);
  await transfer(beto, ana);
  expect([await since(), await plan(beto)]).toEqual([inDays(0), 'free']);
});

test('a sandbox purchase counts only where the operator allows it', async () => {
  subscribe(ana, { is_sandbox: true });
  expect((await ana.ok.post('/billing/restore')).plan).toBe('free');
  const settings = readSettings({ REVENUECAT_ALLOW_SANDBOX: 'true' });
  expect(await server.transact((scope) => planOf({ ...scope, settings }, ana.id))).toBe('pro');
});

test('a lifetime purchase has no end', async () => {
  subscribe(ana, { expires_date: null });
  expect(await ana.ok.post('/billing/restore')).toMatchObject({ plan: 'pro', proUntil: null });
});

test('while RevenueCat is down nothing changes, and the purchase is confirmed once it is back', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  await server.runJobs();
  subscribe(ana);
  store.failures.push(500, 429);
  expect((await ana.post('/billing/purchase', { planId: '$rc_monthly' })).status).toBe(503);
  await pass(MINUTE);
  expect(await plan()).toBe('free');
  await pass(MINUTE);
  expect(await plan()).toBe('pro');
  logged.mockRestore();
});

test('the store key is refused without the webhook secret', () => {
  expect(() => readSettings({ REVENUECAT_SECRET_KEY: 'sk' })).toThrow(/REVENUECAT_WEBHOOK_AUTH/);
});
