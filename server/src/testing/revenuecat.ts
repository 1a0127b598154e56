import { Hono } from 'hono';
import { serveOnLoopback, type Loopback } from './loopback';

export interface Subscription {
  purchase_date: Date;
  expires_date: Date | null;
  grace_period_expires_date?: Date;
  billing_issues_detected_at?: Date;
  unsubscribe_detected_at?: Date;
  refunded_at?: Date;
  is_sandbox?: boolean;
  entitlement?: string;
  /** Granted during a store's outage: an entitlement with no purchase behind it. */
  unvalidated?: boolean;
}

export interface RevenueCat extends Loopback {
  secretKey: string;
  /** What the stores have told RevenueCat, by app user id. One with no expiry is a lifetime purchase. */
  purchases: Map<string, Subscription>;
  /** Statuses with which to answer the next requests. */
  failures: number[];
  asked: string[];
  /** The next replies are made at once, but wait for these before they leave. */
  delays: Promise<unknown>[];
}

const NEVER = {
  auto_resume_date: null,
  billing_issues_detected_at: null,
  grace_period_expires_date: null,
  refunded_at: null,
  unsubscribe_detected_at: null,
};

function subscriberOf(purchase: Subscription | undefined): object {
  const empty = {
    entitlements: {},
    subscriptions: {},
    non_subscriptions: {},
    management_url: null,
  };
  if (!purchase) return empty;
  const { entitlement = 'pro', is_sandbox = false, unvalidated, ...dates } = purchase;
  const { purchase_date, expires_date, grace_period_expires_date = null } = dates;
  const bought = { is_sandbox, purchase_date, store: 'app_store' };
  return {
    ...empty,
    entitlements: {
      [entitlement]: {
        product_identifier: 'album_pro',
        purchase_date,
        expires_date,
        grace_period_expires_date,
      },
    },
    ...(expires_date
      ? {
          management_url: 'https://apps.apple.com/account/subscriptions',
          subscriptions: { album_pro: { ...NEVER, ...bought, ...dates, period_type: 'normal' } },
        }
      : { non_subscriptions: { album_pro: [{ id: 'cadba0c81b', ...bought }] } }),
    ...(unvalidated && { subscriptions: {}, non_subscriptions: {} }),
  };
}

/** `GET /v1/subscribers/{id}` as RevenueCat's OpenAPI file describes it. */
export async function startRevenueCat(now: () => Date): Promise<RevenueCat> {
  const state = {
    secretKey: 'sk_stand_in',
    purchases: new Map<string, Subscription>(),
    failures: [] as number[],
    asked: [] as string[],
    delays: [] as Promise<unknown>[],
  };
  const app = new Hono().get('/v1/subscribers/:id', async (c) => {
    if (c.req.header('authorization') !== `Bearer ${state.secretKey}`) {
      return c.json({ message: 'Invalid API key' }, 401);
    }
    state.asked.push(c.req.param('id'));
    const status = state.failures.shift();
    if (status) return Response.json({ message: 'Try again later' }, { status });
    const reply = c.json({
      request_date: now(),
      request_date_ms: now().getTime(),
      subscriber: subscriberOf(state.purchases.get(c.req.param('id'))),
    });
    await state.delays.shift();
    return reply;
  });
  return { ...state, ...(await serveOnLoopback(app)) };
}
