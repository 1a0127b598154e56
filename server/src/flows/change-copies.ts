import { clampCopies, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import { stampCap } from '@sticker-trade/core/inventory/settle-edits';
import { noteNewDuplicates } from '../features/alerts/new-duplicates';
import { albumFor } from '../features/inventory/albums';
import type { StoredAlbum } from '../features/inventory/fragments';
import { readSlots, writeRows, type Rewrite } from '../features/inventory/items';
import { removeSpentListings } from '../features/marketplace/listings';
import type { Scope } from '../platform/context';

// Both functions expect the album's owner to be locked already, with `lockUsers`.

/**
 * Changes a person's copies on the server's word: a trade, a scan or a sale. It reaches read-only
 * albums too. Every sticker named is stamped, even if its count stays, so that a tap made earlier
 * and delivered later cannot undo it.
 */
export async function changeCopies(
  scope: Scope,
  userId: string,
  stickerIds: readonly string[],
  next: (copies: number, stickerId: string) => number,
): Promise<CopiesChange[]> {
  const slots = await readSlots(scope, userId, stickerIds);
  const changes: CopiesChange[] = [];
  for (const catalogId of new Set(slots.map((slot) => slot.catalogId))) {
    const rewrites = slots
      .filter((slot) => slot.catalogId === catalogId)
      .map((slot) => {
        const copies = clampCopies(next(slot.copies, slot.stickerId));
        return { slot, row: { copies, stamp: stampCap(slot, scope.now.getTime()) } };
      });
    changes.push(...(await storeCopies(scope, await albumFor(scope, userId, catalogId), rewrites)));
  }
  return changes;
}

/** The one way in which copies change, and so the place for whatever must follow from a change. */
export async function storeCopies(
  scope: Scope,
  album: StoredAlbum,
  rewrites: readonly Rewrite[],
): Promise<CopiesChange[]> {
  if (rewrites.length === 0) return [];
  const changes = await writeRows(scope, album, rewrites);
  await noteNewDuplicates(scope, album.userId, changes);
  await removeSpentListings(scope, album.userId, changes);
  return changes;
}
