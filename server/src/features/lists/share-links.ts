import { and, eq, not } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import type { SharedList, ShareLink } from '@sticker-trade/core/lists/share-link';
import type { Caller, Scope } from '../../platform/context';
import { newId } from '../../platform/ids';
import { isSocial, lockUsers } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isBlocked } from '../blocks/fragments';
import { collectionOf, ownAlbum } from '../inventory/fragments';
import { albums } from '../inventory/schema';
import { shareLinks } from './schema';

export async function readShareLink(caller: Caller, albumId: string): Promise<ShareLink> {
  await ownAlbum(caller, albumId);
  const [link] = await caller.db.select().from(shareLinks).where(eq(shareLinks.albumId, albumId));
  return { token: link?.token ?? null };
}

/** An album that already has a link keeps it. */
export async function createShareLink(caller: Caller, albumId: string): Promise<ShareLink> {
  await lockUsers(caller, [caller.userId]);
  const link = await readShareLink(caller, albumId);
  if (link.token) return link;
  const token = newId();
  await caller.db.insert(shareLinks).values({ albumId, token, createdAt: caller.now });
  return { token };
}

export async function revokeShareLink(caller: Caller, albumId: string): Promise<ShareLink> {
  await lockUsers(caller, [caller.userId]);
  await ownAlbum(caller, albumId);
  await caller.db.delete(shareLinks).where(eq(shareLinks.albumId, albumId));
  return { token: null };
}

/** A link whose owner is hidden, from everyone or from this visitor, looks like a revoked one. */
export async function readSharedList(
  scope: Scope,
  token: string,
  visitorId: string | undefined,
): Promise<SharedList> {
  const [row] = await scope.db
    .select({ userId: users.id, displayName: users.displayName, catalogId: albums.catalogId })
    .from(shareLinks)
    .innerJoin(albums, eq(albums.id, shareLinks.albumId))
    .innerJoin(users, eq(users.id, albums.userId))
    .where(
      and(
        eq(shareLinks.token, token),
        isSocial,
        visitorId ? not(isBlocked(visitorId, users.id)) : undefined,
      ),
    );
  const owner = found(row);
  const copies = await collectionOf(scope, owner.userId, { catalogId: owner.catalogId });
  return { ...owner, copies: Object.fromEntries(copies) };
}
