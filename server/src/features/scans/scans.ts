import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { quotaMonth } from '@sticker-trade/core/plans/plans';
import { NOTHING_READ } from '@sticker-trade/core/scan/complete-reading';
import { SCAN_WAIT_MS, type NewScan, type Scan } from '@sticker-trade/core/scan/scan';
import type { Caller } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { spendRate } from '../../platform/rates';
import { lockUsers } from '../accounts/fragments';
import { requirePlan } from '../billing/fragments';
import { catalogOf } from '../catalogs/fragments';
import { isWritable, ownAlbum } from '../inventory/fragments';
import { toMedia, type StoredPhoto } from '../photos/fragments';
import { media } from '../photos/schema';
import { isCharged, scansUsed } from './fragments';
import { scans } from './schema';

type ScanRow = typeof scans.$inferSelect;

export interface StoredScan extends ScanRow {
  photo: StoredPhoto | null;
  /** Neither confirmed nor refunded. */
  open: boolean;
}

export async function ownScan(caller: Caller, id: string): Promise<StoredScan> {
  const [row] = await caller.db
    .select({ scan: scans, photo: media, charged: isCharged(caller) })
    .from(scans)
    .leftJoin(media, eq(media.id, scans.mediaId))
    .where(and(eq(scans.id, id), eq(scans.userId, caller.userId)));
  const { scan, photo, charged } = found(row);
  return { ...scan, photo, open: charged && scan.status !== 'confirmed' };
}

export async function lockScan(caller: Caller, id: string): Promise<StoredScan> {
  await lockUsers(caller, [caller.userId]);
  return ownScan(caller, id);
}

export async function updateScan(
  { db }: Caller,
  id: string,
  change: Partial<ScanRow>,
): Promise<void> {
  await db.update(scans).set(change).where(eq(scans.id, id));
}

export function toScan({ id, reading, photo }: Pick<StoredScan, 'id' | 'reading' | 'photo'>): Scan {
  return { id, ...reading, photo: photo && toMedia(photo) };
}

export async function requireWritableAlbum(caller: Caller, albumId: string): Promise<void> {
  const album = await ownAlbum(caller, albumId);
  if (await isWritable(caller, album)) return;
  refuse(
    album.active ? { code: 'plan-limit', limit: 'activeAlbums' } : { code: 'album-put-aside' },
  );
}

export async function catalogOfScan(caller: Caller, { albumId }: ScanRow): Promise<Catalog> {
  return found(await catalogOf(caller, (await ownAlbum(caller, albumId)).catalogId));
}

export function requireStickers(catalog: Catalog, stickerIds: readonly string[]): void {
  const known = new Set(catalog.stickers.map(({ id }) => id));
  const stray = stickerIds.find((id) => !known.has(id));
  if (stray === undefined) return;
  const message = `${catalog.name} has no sticker ${stray}`;
  refuse({ code: 'invalid', issues: [{ path: 'stickerId', message }] });
}

/** Takes one scan of the month's quota. */
export async function startScan(
  caller: Caller,
  { albumId, photoKey }: NewScan,
): Promise<{ id: string }> {
  const { db, now, userId } = caller;
  await lockUsers(caller, [userId]);
  await requireWritableAlbum(caller, albumId);
  if (photoKey !== undefined) {
    const ofThisPhoto = and(eq(scans.albumId, albumId), eq(scans.photoKey, photoKey));
    const [resumed] = await db
      .select({ id: scans.id })
      .from(scans)
      .where(and(ofThisPhoto, isCharged(caller), ne(scans.status, 'confirmed')));
    if (resumed) return resumed;
  }
  const counted = sql`select ${scansUsed(caller, userId)} as used`;
  const { used } = only(await queryRows<{ used: number }>(db, counted));
  await requirePlan(caller, 'scansPerMonth', used);
  await spendRate(caller, 'scans', userId);
  const id = newId();
  await db.insert(scans).values({
    id,
    userId,
    albumId,
    photoKey,
    month: quotaMonth(now),
    status: 'waiting',
    reading: NOTHING_READ,
    expiresAt: after(now, SCAN_WAIT_MS),
    createdAt: now,
  });
  return { id };
}

/** The album's latest scan of the last day that still waits for Confirm, as after a restart. */
export async function unconfirmedScan(caller: Caller, albumId: string): Promise<Scan | null> {
  await ownAlbum(caller, albumId);
  const recent = gt(scans.createdAt, after(caller.now, -DAY));
  const [scan] = await caller.db
    .select({ id: scans.id, reading: scans.reading, photo: media })
    .from(scans)
    .leftJoin(media, eq(media.id, scans.mediaId))
    .where(and(eq(scans.albumId, albumId), eq(scans.status, 'read'), recent))
    .orderBy(desc(scans.createdAt))
    .limit(1);
  return scan ? toScan(scan) : null;
}
