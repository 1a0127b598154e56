import { FILTERS, type Filter } from '@sticker-trade/core/inventory/filters';
import { progressOf } from '@sticker-trade/core/inventory/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import type { OpenAlbum } from './use-albums';
import { useCollection } from './use-inventory';

export function AlbumProgress({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('album');
  const { owned, total, percent } = progressOf(catalog.stickers, useCollection(album.id));
  return (
    <Column gap="xs" grow>
      <Row align="baseline" wrap>
        <Text variant="title" color="onBand">{`${percent}%`}</Text>
        <Text variant="heading" color="onBandQuiet">
          {`${owned}/${total}`}
        </Text>
      </Row>
      <ProgressBar
        label={t('progress')}
        value={owned}
        max={total}
        color={percent === 100 ? 'gold' : 'onBand'}
        track="bandControl"
      />
    </Column>
  );
}

export function FilterBar({
  album,
  catalog,
  value,
  onChange,
}: OpenAlbum & { value: Filter; onChange: (filter: Filter) => void }): ReactElement {
  const { t } = useTranslation('album');
  const progress = progressOf(catalog.stickers, useCollection(album.id));
  const options = FILTERS.map((filter) => ({
    value: filter,
    label: t(`filters.${filter}`),
    count: progress[filter === 'all' ? 'total' : filter],
  }));
  return <Segmented label={t('filter')} {...{ value, options, onChange }} />;
}
