import { eq } from 'drizzle-orm';
import type { Me, ProfileChange } from '@sticker-trade/core/accounts/profile';
import { found } from '@sticker-trade/core/errors/failures';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import type { Caller } from '../../platform/context';
import { only } from '../../platform/db/database';
import { spendRate } from '../../platform/rates';
import { isPro, proUntil } from '../billing/fragments';
import { requireAllowedWords } from '../moderation/fragments';
import { reputations } from '../ratings/schema';
import { scansUsed } from '../scans/fragments';
import { zones } from '../zones/schema';
import { lockUsers, standingOf } from './fragments';
import { users } from './schema';

export async function readMe(caller: Caller): Promise<Me> {
  const { db, userId } = caller;
  const rows = await db
    .select({
      user: users,
      zone: { label: zones.label, lat: zones.lat, lng: zones.lng },
      reputation: reputations,
      pro: isPro(caller, userId),
      until: proUntil(caller, userId),
      scans: scansUsed(caller, userId),
    })
    .from(users)
    .leftJoin(zones, eq(zones.id, users.zoneId))
    .leftJoin(reputations, eq(reputations.userId, users.id))
    .where(eq(users.id, userId));
  const { user, zone, reputation, pro, until, scans } = only(rows);
  const plan = pro ? 'pro' : 'free';
  return {
    id: user.id,
    email: user.email ?? '',
    displayName: user.displayName,
    zoneId: user.zoneId,
    zoneLabel: zone?.label ?? null,
    zoneLat: zone?.lat ?? null,
    zoneLng: zone?.lng ?? null,
    adult: user.adult,
    plan,
    proUntil: until?.toISOString() ?? null,
    ...standingOf(reputation, pro),
    alertsEnabled: user.alertsEnabled,
    mailEnabled: user.mailEnabled,
    radiusKm: clampRadius(plan, user.radiusKm),
    theme: user.theme,
    language: user.language,
    scansUsed: scans,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function changeProfile(caller: Caller, change: ProfileChange): Promise<Me> {
  const { db, userId } = caller;
  const user = only(await lockUsers(caller, [userId]));
  if (change.displayName !== user.displayName)
    await requireAllowedWords(caller, change.displayName);
  if (change.zoneId !== undefined && change.zoneId !== user.zoneId) {
    const [zone] = await db.select({ id: zones.id }).from(zones).where(eq(zones.id, change.zoneId));
    found(zone);
    if (user.zoneId !== null) await spendRate(caller, 'zoneChanges', userId);
  }
  if (Object.keys(change).length > 0)
    await db.update(users).set(change).where(eq(users.id, userId));
  return readMe(caller);
}
