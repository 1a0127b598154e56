import { undoOf, type Collection, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/platform/query-client';
import { perSignIn } from '@/platform/session';
import { toast } from '@/ui/toast';
import {
  InventoryStore,
  NO_COPIES,
  unsyncedIn,
  type InventoryState,
  type Wanted,
} from './inventory-store';

export const useInventoryStore = perSignIn((session) => new InventoryStore(session));

export function useInventoryState<Value>(select: (state: InventoryState) => Value): Value {
  return useStore(useInventoryStore().state, select);
}

/** Draws again only when the selected value changes, so select a number rather than an object. */
export function useCollectionValue<Value>(
  albumId: string | undefined,
  select: (collection: Collection) => Value,
): Value {
  return useInventoryState(({ albums }) =>
    select(albums.get(albumId ?? '')?.collection ?? NO_COPIES),
  );
}

/** The album's copies, unsent edits included. */
export function useCollection(albumId: string | undefined): Collection {
  return useCollectionValue(albumId, (collection) => collection);
}

export function useCopies(albumId: string | undefined, stickerId: string): number {
  return useCollectionValue(albumId, (collection) => collection.get(stickerId) ?? 0);
}

export interface Inventory {
  /**
   * Sets copies, offline too. With a text, a toast shows it beside Undo. If the device cannot save
   * them, nothing changes, the person is told, and the result is undefined.
   */
  apply: (
    albumId: string,
    wanted: Wanted,
    toastText?: string | ((changes: CopiesChange[]) => string),
  ) => Promise<CopiesChange[] | undefined>;
  /** Takes changes back, skipping stickers that have changed since. */
  undo: (albumId: string, changes: readonly CopiesChange[]) => Promise<void>;
  /** Sends every queued edit, or throws. Await it before any step that depends on the counts. */
  flush: () => Promise<void>;
  /** Fetches what the server changed, as after a trade, a scan or a sale. It never throws. */
  pull: () => Promise<void>;
  unsynced: () => number;
}

export function useInventory(): Inventory {
  const store = useInventoryStore();
  return useMemo(() => inventoryOver(store), [store]);
}

function inventoryOver(store: InventoryStore): Inventory {
  const inventory: Inventory = {
    async apply(albumId, wanted, toastText) {
      const changes = await store.change(albumId, wanted).catch(() => {
        toast(i18n.t('album:notSaved'));
        return undefined;
      });
      if (changes?.length && toastText !== undefined) {
        toast(typeof toastText === 'string' ? toastText : toastText(changes), {
          label: i18n.t('undo'),
          onPress: () => void inventory.undo(albumId, changes),
        });
      }
      return changes;
    },
    async undo(albumId, changes) {
      const undone = await inventory.apply(albumId, (collection) => undoOf(collection, changes));
      const skipped = undone ? changes.length - undone.length : 0;
      if (skipped > 0) toast(i18n.t('album:undoSkipped', { count: skipped }));
    },
    flush: () => store.flush(),
    async pull() {
      void queryClient.invalidateQueries({ queryKey: ['albums'] });
      const albumIds = [...store.state.getState().albums.keys()];
      await Promise.allSettled(albumIds.map((albumId) => store.sync(albumId)));
    },
    unsynced: () => unsyncedIn(store.state.getState()),
  };
  return inventory;
}
