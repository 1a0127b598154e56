import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { isWritable } from '@sticker-trade/core/inventory/albums';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { ReadOnlyBanner } from '@/features/inventory/album-notices';
import { AlbumProgress } from '@/features/inventory/album-totals';
import { celebrate, Celebration } from '@/features/inventory/celebration';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useInventory, useInventoryStore } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { haptics } from '@/platform/haptics';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Keypad } from './keypad';
import { Verdict, type Opened } from './verdict';

export function PacketsScreen(): ReactElement {
  const { t } = useTranslation('album');
  return (
    <WithAlbum title={t('tools.packets')}>
      {(open) => <Packets key={open.album.id} {...open} />}
    </WithAlbum>
  );
}

function Packets({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation(['packets', 'album']);
  const { catalogName } = useCatalogNames();
  const inventory = useInventory();
  const store = useInventoryStore();
  const [opened, setOpened] = useState<Opened[]>([]);
  const fresh = opened.filter(({ change }) => change.before === 0).length;

  async function add(sticker: Sticker): Promise<void> {
    const changes = await inventory.apply(
      album.id,
      (held) => new Map([[sticker.id, (held.get(sticker.id) ?? 0) + 1]]),
    );
    if (!changes) return;
    const [change] = changes;
    if (!change) return toast(t('full', { number: sticker.number }));
    const isNew = change.before === 0;
    haptics[isNew ? 'success' : 'warning']();
    AccessibilityInfo.announceForAccessibility(
      `${sticker.number}, ${t(isNew ? 'new' : 'duplicate')}`,
    );
    setOpened((earlier) => [...earlier, { sticker, change }]);
    celebrate(catalog, store.collection(album.id), changes);
  }

  function undo(): void {
    const last = opened.at(-1);
    setOpened(opened.slice(0, -1));
    if (last) void inventory.undo(album.id, [last.change]);
  }

  return (
    <Screen
      title={t('album:tools.packets')}
      subtitle={catalogName(catalog)}
      band={
        <Row gap="lg">
          <AlbumProgress album={album} catalog={catalog} />
          <Tally count={fresh} label={t('tally.new', { count: fresh })} />
          <Tally
            count={opened.length - fresh}
            label={t('tally.duplicate', { count: opened.length - fresh })}
          />
        </Row>
      }
    >
      {isWritable(album) ? (
        <Column gap="xs" style={{ flexGrow: 1 }}>
          <Verdict last={opened.at(-1)} onUndo={undo} />
          <Keypad stickers={catalog.stickers} onEnter={(sticker) => void add(sticker)} />
        </Column>
      ) : (
        <ReadOnlyBanner />
      )}
      <Celebration />
    </Screen>
  );
}

function Tally({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <Column gap="none" align="center" accessible role="img" aria-label={`${count} ${label}`}>
      <Text variant="title" color="onBand">
        {count}
      </Text>
      <Text variant="caption" color="onBandQuiet">
        {label}
      </Text>
    </Column>
  );
}
