import { and, eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { albums } from '../inventory/schema';
import { shareLinks } from './schema';

/** Whether the token is that of a link which this person has not revoked. */
export async function isShareLinkOf(scope: Scope, userId: string, token: string): Promise<boolean> {
  const links = await scope.db
    .select({ albumId: shareLinks.albumId })
    .from(shareLinks)
    .innerJoin(albums, eq(albums.id, shareLinks.albumId))
    .where(and(eq(shareLinks.token, token), eq(albums.userId, userId)));
  return links.length > 0;
}
