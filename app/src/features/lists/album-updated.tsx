import type { CopiesChange } from '@sticker-trade/core/inventory/copies';
import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection, useInventory } from '@/features/inventory/use-inventory';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

interface AlbumUpdatedProps extends OpenAlbum {
  title: string;
  changes: readonly CopiesChange[];
  onUndone: () => void;
  /** The main action. */
  next: ReactNode;
}

/** The end of an import or a swap. Undo stays on offer for as long as it shows. */
export function AlbumUpdated({
  title,
  album,
  catalog,
  changes,
  onUndone,
  next,
}: AlbumUpdatedProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { undo } = useInventory();
  const collection = useCollection(album.id);
  const owned = catalog.stickers.filter(({ id }) => collection.get(id)).length;
  const added = changes.filter(({ before }) => before === 0).length;
  return (
    <Screen
      title={title}
      footer={
        <>
          {next}
          <Row wrap>
            <Button
              kind="outline"
              label={t('common:undo')}
              style={{ flexGrow: 1 }}
              onPress={() => void undo(album.id, changes).then(onUndone)}
            />
            <Button
              kind="outline"
              label={t('updated.album')}
              style={{ flexGrow: 1 }}
              onPress={() => router.dismissTo('/')}
            />
          </Row>
        </>
      }
    >
      <EmptyState
        gold
        icon={PartyPopper}
        title={added > 0 ? t('changes.added', { count: added }) : t('updated.title')}
        message={t('updated.progress', { owned, total: catalog.stickers.length })}
      />
    </Screen>
  );
}
