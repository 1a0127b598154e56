import { and, eq, sql } from 'drizzle-orm';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import type { Album, NewAlbum } from '@sticker-trade/core/inventory/albums';
import type { Caller, Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { lockUsers } from '../accounts/fragments';
import { planOf, requirePlan } from '../billing/fragments';
import { catalogs, stickers } from '../catalogs/schema';
import { ownAlbum, type StoredAlbum } from './fragments';
import { albums, inventoryItems } from './schema';

// While a person has any active album, exactly one of them is `kept`. A downgrade therefore needs
// no write: the others are read-only for as long as the plan is free.

export async function listAlbums(caller: Caller): Promise<Album[]> {
  const plan = await planOf(caller, caller.userId);
  const rows = await caller.db
    .select({
      id: albums.id,
      userId: albums.userId,
      catalogId: albums.catalogId,
      active: albums.active,
      kept: albums.kept,
      createdAt: albums.createdAt,
      owned: sql<number>`(count(*) filter
        (where ${inventoryItems.copies} > 0 and not ${stickers.retired}))::int`,
    })
    .from(albums)
    .leftJoin(inventoryItems, eq(inventoryItems.albumId, albums.id))
    .leftJoin(stickers, eq(stickers.id, inventoryItems.stickerId))
    .where(eq(albums.userId, caller.userId))
    .groupBy(albums.id)
    .orderBy(albums.createdAt, albums.id);
  return rows.map((album) => ({
    ...album,
    readOnly: album.active && !album.kept && plan === 'free',
    createdAt: album.createdAt.toISOString(),
  }));
}

/** The person's album of a catalog. If they have none, one is made and left put aside. */
export async function albumFor(
  scope: Scope,
  userId: string,
  catalogId: string,
): Promise<StoredAlbum> {
  const [album] = await scope.db
    .select()
    .from(albums)
    .where(and(eq(albums.userId, userId), eq(albums.catalogId, catalogId)));
  if (album) return album;
  const made = { id: newId(), userId, catalogId, active: false, kept: false, createdAt: scope.now };
  return only(await scope.db.insert(albums).values(made).returning());
}

/** Starts an album, or brings back one that was put aside. */
export async function activateAlbum(
  caller: Caller,
  { catalogId, replace = false }: NewAlbum,
): Promise<Album> {
  await lockUsers(caller, [caller.userId]);
  const known = await caller.db.$count(catalogs, eq(catalogs.id, catalogId));
  if (known === 0) refuse({ code: 'not-found' });

  const album = await albumFor(caller, caller.userId, catalogId);
  if (!album.active) {
    const active = await activeAlbums(caller);
    const kept = active.find((other) => other.kept);
    if (replace && kept) await release(caller, kept, { active: false });
    else await requirePlan(caller, 'activeAlbums', active.length);
    await change(caller, album, { active: true, kept: replace || !kept });
  }
  return readAlbum(caller, album.id);
}

export async function putAlbumAside(caller: Caller, albumId: string): Promise<Album> {
  await lockUsers(caller, [caller.userId]);
  const album = await ownAlbum(caller, albumId);
  if (album.active) await release(caller, album, { active: false });
  const [oldest] = await activeAlbums(caller);
  if (album.kept && oldest) await change(caller, oldest, { kept: true });
  return readAlbum(caller, albumId);
}

/** Chooses which of the active albums stays writable on the free plan. */
export async function keepAlbum(caller: Caller, albumId: string): Promise<Album> {
  await lockUsers(caller, [caller.userId]);
  const album = await ownAlbum(caller, albumId);
  if (!album.active) refuse({ code: 'album-put-aside' });
  const kept = (await activeAlbums(caller)).find((other) => other.kept);
  if (kept) await release(caller, kept, { active: true });
  await change(caller, album, { kept: true });
  return readAlbum(caller, albumId);
}

async function readAlbum(caller: Caller, albumId: string): Promise<Album> {
  return found((await listAlbums(caller)).find(({ id }) => id === albumId));
}

async function activeAlbums({ db, userId }: Caller): Promise<StoredAlbum[]> {
  return db
    .select()
    .from(albums)
    .where(and(eq(albums.userId, userId), eq(albums.active, true)))
    .orderBy(albums.createdAt, albums.id);
}

function release(scope: Scope, album: StoredAlbum, { active }: { active: boolean }): Promise<void> {
  const releasedAt = album.kept ? scope.now : album.releasedAt;
  return change(scope, album, { active, kept: false, releasedAt });
}

async function change(scope: Scope, album: StoredAlbum, to: Partial<StoredAlbum>): Promise<void> {
  await scope.db.update(albums).set(to).where(eq(albums.id, album.id));
}
