import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { media } from './schema';
import { deletePhotos } from './store';

/** Removes every photo that the person uploaded. Rows that show one lose it or go with it. */
export async function erasePhotos(scope: Scope, userId: string): Promise<void> {
  await deletePhotos(scope, eq(media.ownerId, userId));
}
