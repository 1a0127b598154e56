import type { CatalogSummary } from '@sticker-trade/core/catalogs/catalog';
import type { Album } from '@sticker-trade/core/inventory/albums';
import { percentOf, progressOf } from '@sticker-trade/core/inventory/progress';
import Lock from 'lucide-react-native/icons/lock';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { catalogQuery } from '@/features/catalogs/use-catalog';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Tag } from '@/ui/badges';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { AlbumCover } from './album-cover';
import { useInventoryState } from './use-inventory';

interface AlbumCardProps {
  catalog: CatalogSummary;
  album?: Album;
  /** The buttons. */
  children: ReactNode;
}

export function AlbumCard({ catalog, album, children }: AlbumCardProps): ReactElement {
  const { t } = useTranslation('album');
  const name = useCatalogNames().catalogName(catalog);
  const total = catalog.totalStickers;
  // The device's own counts are fresher than the list's, when it has them.
  const stickers = useQuery({ ...catalogQuery(catalog.id), enabled: false }).data?.stickers;
  const held = useInventoryState(({ albums }) => albums.get(album?.id ?? '')?.collection);
  const owned =
    album?.active && stickers && held ? progressOf(stickers, held).owned : (album?.owned ?? 0);

  return (
    <Card style={styles.card}>
      <AlbumCover catalogId={catalog.id} faded={album?.active === false} />
      <Column gap="xs" grow>
        <Text variant="heading" role="heading" aria-level={3}>
          {name}
        </Text>
        <Row wrap>
          <Text variant="small" color="quiet">
            {album
              ? `${percentOf(owned, total)}% · ${owned}/${total}`
              : t('picker.size', { count: total })}
          </Text>
          {album?.readOnly && <Tag tone="gold" icon={Lock} label={t('picker.readOnly')} />}
          {album?.active === false && <Tag label={t('picker.aside')} />}
        </Row>
        {album && <ProgressBar label={name} value={owned} max={total} />}
        {catalog.provisional && (
          <Text variant="caption" color="quiet">
            {t('picker.provisional')}
          </Text>
        )}
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.lg, padding: SPACE.md },
  buttons: { marginTop: 'auto', paddingTop: SPACE.sm, rowGap: SPACE.xs },
});
