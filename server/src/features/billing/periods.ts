import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Entitlement, ProSource } from '@sticker-trade/core/billing/billing';
import type { Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { users } from '../accounts/schema';
import { isPro, proUntil } from './fragments';
import { entitlements, storeCustomers } from './schema';

type Period = typeof entitlements.$inferSelect;

export async function lastPeriod(
  { db }: Scope,
  userId: string | null,
  source: ProSource,
): Promise<Period | undefined> {
  const whose = userId === null ? isNull(entitlements.userId) : eq(entitlements.userId, userId);
  const [last] = await db
    .select()
    .from(entitlements)
    .where(and(whose, eq(entitlements.source, source)))
    .orderBy(desc(entitlements.id))
    .limit(1);
  return last;
}

interface Change {
  userId: string | null;
  source: ProSource;
  /** A time that has passed ends the period now: the past is never shortened. */
  until: Date;
  /** A period that was still running at this time is extended, so that no lapse is recorded. */
  unbrokenFrom?: Date;
}

/** Sets when one source's PRO ends. The caller holds the person's lock. */
export async function setProUntil(scope: Scope, change: Change): Promise<void> {
  const { db, now } = scope;
  const { userId, source, until, unbrokenFrom } = change;
  const last = await lastPeriod(scope, userId, source);
  const continues = unbrokenFrom && last && until > now && last.expiresAt >= unbrokenFrom;
  if (last && (last.expiresAt > now || continues)) {
    await db
      .update(entitlements)
      .set({ expiresAt: new Date(Math.max(+until, +now, +last.startedAt)) })
      .where(eq(entitlements.id, last.id));
  } else if (until > now) {
    await db.insert(entitlements).values({ userId, source, startedAt: now, expiresAt: until });
  }
}

export async function entitlementOf(scope: Scope, userId: string): Promise<Entitlement> {
  const rows = await scope.db
    .select({
      pro: isPro(scope, userId),
      until: proUntil(scope, userId),
      renews: sql<boolean>`coalesce(${storeCustomers.renews}, false)`,
      managementUrl: storeCustomers.managementUrl,
    })
    .from(users)
    .leftJoin(storeCustomers, eq(storeCustomers.userId, users.id))
    .where(eq(users.id, userId));
  const { pro, until, renews, managementUrl } = only(rows);
  return {
    plan: pro ? 'pro' : 'free',
    proUntil: until?.toISOString() ?? null,
    renews: pro && renews,
    managementUrl,
  };
}
