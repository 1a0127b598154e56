import { and, eq, inArray, lte, notExists, sql } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { KEPT_DAYS } from '@sticker-trade/core/limits/retention';
import type { Scope } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import { every, type Handler } from '../../platform/jobs/outbox';
import { messages } from '../chats/schema';
import { listings } from '../marketplace/schema';
import { stickerPhotos } from '../scans/schema';
import { media } from './schema';
import { deletePhotos } from './store';

const BATCH = 500;

/** Every table that shows a photo for good. A scan's whole photo is needed only until Confirm. */
const USES = [listings, messages, stickerPhotos];

async function deleteUnused(scope: Scope): Promise<number> {
  const { db, now } = scope;
  const unused = and(
    lte(media.createdAt, after(now, -KEPT_DAYS.unusedPhotos * DAY)),
    ...USES.map((use) => notExists(db.select().from(use).where(eq(use.mediaId, media.id)))),
  );
  const batch = await db
    .select({ id: media.id })
    .from(media)
    .where(unused)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  // Asked again under the lock, since one may have been put to use meanwhile.
  const ids = batch.map(({ id }) => id);
  await deletePhotos(scope, sql`${inArray(media.id, ids)} and ${unused}`);
  return batch.length;
}

export const sweepUnusedPhotos: Handler = every('sweep-unused-photos', DAY, async (scope) => {
  while ((await transact(scope, deleteUnused)) === BATCH);
});
