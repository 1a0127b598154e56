import { refuse } from '@sticker-trade/core/errors/failures';
import { settleEdits } from '@sticker-trade/core/inventory/settle-edits';
import type { SyncReply, SyncRequest } from '@sticker-trade/core/inventory/wire';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { lockUsers } from '../features/accounts/fragments';
import { earlierAnswers, rememberAnswers } from '../features/inventory/edit-answers';
import { ownAlbum } from '../features/inventory/fragments';
import { pullInventory, readSlots } from '../features/inventory/items';
import { writableUntil } from '../features/inventory/writable-until';
import type { Caller } from '../platform/context';
import { storeCopies } from './change-copies';

/** Takes a device's edits and gives what it has not seen, in a fixed number of statements. */
export async function applyEdits(
  caller: Caller,
  albumId: string,
  { edits, since }: SyncRequest,
): Promise<SyncReply> {
  const max = SIZE_LIMITS.syncEdits;
  if (edits.length > max) refuse({ code: 'too-large', limit: 'syncEdits', max });
  await lockUsers(caller, [caller.userId]);
  const album = await ownAlbum(caller, albumId);

  const named = await readSlots(
    caller,
    caller.userId,
    edits.map(({ stickerId }) => stickerId),
  );
  const slots = named.filter(({ catalogId }) => catalogId === album.catalogId);
  const { results, written, answers } = settleEdits(
    {
      rows: new Map(slots.map((slot) => [slot.stickerId, slot])),
      answered: await earlierAnswers(
        caller,
        albumId,
        edits.flatMap(({ id }) => id ?? []),
      ),
      now: caller.now.getTime(),
      writableUntil: await writableUntil(caller, album),
    },
    edits,
  );
  const rewrites = slots.flatMap((slot) => {
    const row = written.get(slot.stickerId);
    return row ? [{ slot, row }] : [];
  });
  await storeCopies(caller, album, rewrites);
  await rememberAnswers(caller, albumId, answers);

  const reset = since !== undefined && since > album.version;
  const inventory = await pullInventory(caller, albumId, reset ? 0 : (since ?? album.version));
  return { results, ...inventory, reset };
}
