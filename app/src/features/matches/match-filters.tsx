import type { MatchFilters } from '@sticker-trade/core/matches/wire';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { formatNumber } from '@/i18n/format';
import { ProBadge } from '@/ui/badges';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggle-rows';

const RATINGS = [3, 4, 4.5];

export function countFilters(filters: MatchFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

interface FiltersProps {
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
}

/** A chip that opens the filters, or the Paywall. */
export function FiltersChip({ filters, onChange }: FiltersProps): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const gate = usePlanGate();
  const [open, setOpen] = useState(false);
  const count = countFilters(filters);
  const ratings = RATINGS.map((value) => ({ value, label: `${formatNumber(value, 1)}★` }));
  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={count > 0 ? t('filters.titleOn', { count }) : t('filters.title')}
        right={!gate.allows('matchFilters') && <ProBadge />}
        onPress={() => setOpen(gate.pass('matchFilters'))}
      />
      <Sheet
        visible={open}
        title={t('filters.title')}
        onDismiss={() => setOpen(false)}
        footer={<Button label={t('common:done')} onPress={() => setOpen(false)} />}
      >
        <Column>
          <Text variant="label" color="quiet">
            {t('filters.minRating')}
          </Text>
          <Segmented
            label={t('filters.minRating')}
            value={filters.minRating ?? 0}
            options={[{ value: 0, label: t('filters.anyRating') }, ...ratings]}
            onChange={(minRating) => onChange({ ...filters, minRating })}
          />
          <RowGroup>
            {(['verifiedOnly', 'sellersOnly'] as const).map((name) => (
              <SwitchRow
                key={name}
                title={t(`filters.${name}`)}
                value={filters[name] ?? false}
                onChange={(on) => onChange({ ...filters, [name]: on })}
              />
            ))}
          </RowGroup>
        </Column>
      </Sheet>
    </>
  );
}
