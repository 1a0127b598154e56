import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Stats } from '@sticker-trade/core/stats/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Card } from '@/ui/card';
import { Segmented } from '@/ui/segmented';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { Bar } from './charts';
import { GrowingList } from './growing-list';

const SIDES = ['missing', 'spares'] as const;

export function ScarcityCard({
  catalog,
  scarcity: { collectors, radiusKm, ...lists },
}: {
  catalog: Catalog;
  scarcity: Stats['scarcity'];
}): ReactElement {
  const { t } = useTranslation('stats');
  const { adult } = useMe();
  const { stickerName } = useCatalogNames();
  const [side, setSide] = useState<(typeof SIDES)[number]>('missing');
  if (collectors === 0) {
    return (
      <Card>
        <Text color="quiet">
          {adult ? t('scarce.nobody', { radiusKm }) : t('scarce.adultsOnly')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Segmented
        label={t('scarce.title')}
        value={side}
        onChange={setSide}
        options={SIDES.map((value) => ({ value, label: t(`scarce.${value}`) }))}
      />
      <Text variant="small" color="quiet">
        {lists[side].length > 0
          ? t('scarce.among', { count: collectors, radiusKm })
          : t('scarce.none')}
      </Text>
      <GrowingList key={side} items={lists[side]}>
        {({ stickerId, holders, seekers }) => {
          const sticker = catalog.stickers.find(({ id }) => id === stickerId);
          return (
            sticker && (
              <Bar
                key={stickerId}
                left={
                  <StickerTile sticker={sticker} copies={side === 'spares' ? 1 : 0} width={40} />
                }
                label={stickerName(sticker) || sticker.number}
                figure={t('scarce.counts', { holders, seekers })}
                value={seekers}
                max={collectors}
                color="spare"
              />
            )
          );
        }}
      </GrowingList>
    </Card>
  );
}
