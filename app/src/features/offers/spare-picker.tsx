import type { Spare } from '@sticker-trade/core/offers/offer';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StickerPicker } from '@/features/catalogs/sticker-picker';
import { useCatalog, useCatalogs } from '@/features/catalogs/use-catalog';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { QueryView } from '@/ui/query-view';
import { Segmented } from '@/ui/segmented';
import { EmptyState } from '@/ui/states';

interface SparePickerProps {
  spares: readonly Spare[];
  selected: ReadonlySet<string>;
  emptyTitle: string;
  onToggle: (stickerId: string) => void;
}

/** One person's spares to tick, an album at a time. */
export function SparePicker({
  spares,
  selected,
  emptyTitle,
  onToggle,
}: SparePickerProps): ReactElement {
  const { t } = useTranslation('offers');
  const { catalogName } = useCatalogNames();
  const [picked, setPicked] = useState<string>();
  const catalogIds = [...new Set(spares.map((spare) => spare.catalogId))];
  const catalogId = catalogIds.find((id) => id === picked) ?? catalogIds[0];
  const query = useCatalog(catalogId);
  const summaries = useCatalogs().data;
  if (!catalogId)
    return <EmptyState icon={Layers} title={emptyTitle} message={t('compose.noneHint')} />;

  const byId = new Map(spares.map((spare) => [spare.id, spare]));
  function noteOf({ id }: { id: string }): string | undefined {
    const spare = byId.get(id);
    if (spare && spare.state !== 'free') return t(`compose.${spare.state}`);
    return spare?.wanted ? undefined : t('compose.owned');
  }
  const albums = catalogIds.length > 1 && (
    <Segmented
      label={t('compose.album')}
      value={catalogId}
      onChange={setPicked}
      options={catalogIds.map((value) => ({
        value,
        label: catalogName(summaries?.find(({ id }) => id === value) ?? { name: value }),
        count: spares.filter((spare) => spare.catalogId === value && selected.has(spare.id)).length,
      }))}
    />
  );
  return (
    <QueryView query={query}>
      {(catalog) => (
        <StickerPicker
          {...{ catalog, selected, onToggle, noteOf }}
          stickers={catalog.stickers.filter(({ id }) => byId.has(id))}
          reserved={new Set(spares.filter(({ state }) => state === 'reserved').map(({ id }) => id))}
          header={albums}
        />
      )}
    </QueryView>
  );
}
