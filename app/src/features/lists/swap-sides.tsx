import type { Catalog, Sticker } from '@sticker-trade/core/catalogs/catalog';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickerPicker } from '@/features/catalogs/sticker-picker';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

const SIDES = ['receive', 'give'] as const;
export type Sides = Record<(typeof SIDES)[number], readonly Sticker[]>;

interface SwapSidesProps {
  catalog: Catalog;
  sides: Sides;
  /** Without it, every sticker shows as ticked. */
  selected?: ReadonlySet<string>;
  onToggle?: (stickerId: string) => void;
  noteOf?: (sticker: Sticker) => string | undefined;
  /** In place of "You get" and "You give". */
  labels?: Record<keyof Sides, string>;
  header?: ReactNode;
}

/** The two sides of a swap, one at a time, in album order. It scrolls itself. */
export function SwapSides({
  catalog,
  sides,
  selected,
  onToggle,
  noteOf,
  labels,
  header,
}: SwapSidesProps): ReactElement {
  const { t } = useTranslation('lists');
  const [side, setSide] = useState<keyof Sides>('receive');
  const options = SIDES.map((value) => ({
    value,
    label: labels?.[value] ?? t(`swap.${value}`),
    count: sides[value].length,
  }));
  return (
    <StickerPicker
      catalog={catalog}
      stickers={sides[side]}
      selected={selected ?? new Set(sides[side].map(({ id }) => id))}
      onToggle={onToggle}
      noteOf={noteOf}
      header={
        <>
          {header}
          <Segmented label={t('swap.side')} value={side} options={options} onChange={setSide} />
        </>
      }
      empty={
        <Text color="quiet" center style={{ padding: SPACE.xl }}>
          {t('swap.emptySide')}
        </Text>
      }
    />
  );
}
