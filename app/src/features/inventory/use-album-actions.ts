import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { isWritable } from '@sticker-trade/core/inventory/albums';
import { copiesAfterTap } from '@sticker-trade/core/inventory/copies';
import type { SectionGroup } from '@sticker-trade/core/inventory/sections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/features/accounts/use-plan-gate';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { haptics } from '@/platform/haptics';
import { toast } from '@/ui/toast';
import { useAlbumPreferences } from './album-preferences';
import { celebrate } from './celebration';
import { NO_COPIES } from './inventory-store';
import type { OpenAlbum } from './use-albums';
import { useInventory, useInventoryStore, type Inventory } from './use-inventory';

export interface AlbumActions {
  tap: (sticker: Sticker) => void;
  edit: (sticker: Sticker) => void;
  setCopies: (sticker: Sticker, copies: number) => Promise<unknown>;
  markTeam: (group: SectionGroup, as: 'owned' | 'missing') => void;
}

/** What the grid can do. The functions stay the same from tap to tap, so cells need not redraw. */
export function useAlbumActions(
  { album, catalog }: OpenAlbum,
  openEditor: (sticker: Sticker) => void,
): AlbumActions {
  const { t } = useTranslation('album');
  const names = useCatalogNames();
  const inventory = useInventory();
  const store = useInventoryStore();
  const albumId = album.id;
  const writable = isWritable(album);

  return useMemo(() => {
    type Apply = Parameters<Inventory['apply']>;
    const apply = async (wanted: Apply[1], text: Apply[2]): Promise<void> => {
      if (!writable) return openPaywall('activeAlbums');
      const changes = await inventory.apply(albumId, wanted, text);
      if (changes) celebrate(catalog, store.collection(albumId), changes);
    };
    const applyOne = (sticker: Sticker, wanted: Apply[1]): Promise<void> =>
      apply(wanted, ([change]) => names.stickerLabel(sticker, change?.after));
    const edit = (sticker: Sticker): void =>
      writable ? openEditor(sticker) : openPaywall('activeAlbums');

    return {
      edit,
      setCopies: (sticker, copies) => applyOne(sticker, new Map([[sticker.id, copies]])),
      tap(sticker) {
        const { locked, tapMode } = useAlbumPreferences.getState();
        if (locked) {
          const onPress = (): void => void useAlbumPreferences.setState({ locked: false });
          return toast(t('tap.locked'), { label: t('tap.unlock'), onPress });
        }
        if (tapMode === 'edit') return edit(sticker);
        haptics.tap();
        void applyOne(sticker, (collection) => {
          const next = copiesAfterTap(collection.get(sticker.id) ?? 0, tapMode === 'add');
          if (next !== null) return new Map([[sticker.id, next]]);
          edit(sticker);
          return NO_COPIES;
        });
      },
      markTeam({ section, stickers }, as) {
        haptics.tap();
        void apply(
          (collection) =>
            new Map(
              stickers.map(({ id }) => [
                id,
                as === 'owned' ? Math.max(1, collection.get(id) ?? 0) : 0,
              ]),
            ),
          ({ length: count }) => t('team.marked', { name: names.sectionName(section), count }),
        );
      },
    };
  }, [albumId, catalog, inventory, names, openEditor, store, t, writable]);
}
