import { and, isNull, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import type { Env } from '../../platform/http/request';
import { enqueue } from '../../platform/jobs/outbox';
import { digest } from '../../platform/secrets';
import { users } from '../accounts/schema';
import { CONFIRM_CUSTOMER } from './revenuecat-billing';
import { customersOf, type Webhook } from './revenuecat-client';

/** RevenueCat sends the header exactly as it was typed in its dashboard. Keyed hashes hide timing. */
export const fromRevenueCat: MiddlewareHandler<Env> = (c, next) => {
  const { context } = c.var;
  const expected = digest(context, 'webhook', found(context.settings.REVENUECAT_WEBHOOK_AUTH));
  const given = digest(context, 'webhook', c.req.header('Authorization') ?? '');
  return given === expected ? next() : refuse({ code: 'unauthenticated' });
};

export async function takeWebhook(scope: Scope, webhook: Webhook): Promise<Done> {
  const named = sql`${users.id} = any(${arrayOf('text', customersOf(webhook))})`;
  const people = await scope.db
    .select({ userId: users.id })
    .from(users)
    .where(and(named, isNull(users.deletedAt)));
  for (const person of people) await enqueue(scope, CONFIRM_CUSTOMER, person);
  return DONE;
}
