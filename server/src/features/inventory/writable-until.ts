import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { users } from '../accounts/schema';
import { isPro, proUntil } from '../billing/fragments';
import type { StoredAlbum } from './fragments';

/** The latest stamp that an edit may carry: what was tapped while it was allowed still arrives. */
export async function writableUntil(scope: Scope, album: StoredAlbum): Promise<number> {
  if (album.kept) return Infinity;
  const { pro, endedAt } = only(
    await scope.db
      .select({ pro: isPro(scope, album.userId), endedAt: proUntil(scope, album.userId) })
      .from(users)
      .where(eq(users.id, album.userId)),
  );
  return pro ? Infinity : Math.max(endedAt?.getTime() ?? 0, album.releasedAt?.getTime() ?? 0);
}
