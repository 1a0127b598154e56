import type { CopiesChange } from '@sticker-trade/core/inventory/copies';
import { CHANGE_KINDS, previewOf, type ChangeKind } from '@sticker-trade/core/lists/preview';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection, useInventory } from '@/features/inventory/use-inventory';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AlbumUpdated } from './album-updated';
import { ChangeGroup } from './change-group';
import { ImportOptions } from './import-options';
import { ListQuestions } from './list-questions';
import { ReadOnlyNotice } from './read-only-notice';
import { useReading } from './use-reading';

export function ImportPreview({
  album,
  catalog,
  list,
  onBack,
}: OpenAlbum & { list: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  // Someone who came by a share link is on their way to a chat.
  const { token } = useLocalSearchParams();
  const { catalogName } = useCatalogNames();
  const { apply } = useInventory();
  const collection = useCollection(album.id);
  const read = useReading(list, catalog);
  const { reading } = read;
  const preview = useMemo(
    () => previewOf(reading, catalog, collection),
    [reading, catalog, collection],
  );
  const [leftOut, setLeftOut] = useState<Partial<Record<ChangeKind, boolean>>>({});
  const [applied, setApplied] = useState<CopiesChange[]>();

  if (applied) {
    const next = token ? (
      <Button label={t('common:continue')} onPress={goBack} />
    ) : (
      <Button label={t('import.seeMatches')} onPress={() => router.dismissTo('/matches')} />
    );
    return (
      <AlbumUpdated
        {...{ album, catalog, next }}
        title={t('import.title')}
        changes={applied}
        onUndone={() => setApplied(undefined)}
      />
    );
  }

  const kinds = CHANGE_KINDS.filter((kind) => preview[kind].length > 0);
  const included = kinds.filter((kind) => !leftOut[kind]);
  const changes = included.flatMap((kind) => preview[kind]);
  const saysSomething = reading.amounts.size > 0 || reading.rest !== null;
  const save = async (): Promise<void> => {
    const saved = await apply(
      album.id,
      new Map(changes.map(({ stickerId, after }) => [stickerId, after])),
    );
    if (saved?.length) setApplied(saved);
  };
  return (
    <Screen
      title={t('import.preview')}
      subtitle={catalogName(catalog)}
      back={onBack}
      band={
        changes.length > 0 && (
          <Text variant="heading" color="onBand" aria-live="polite">
            {included
              .map((kind) => t(`changes.${kind}`, { count: preview[kind].length }))
              .join(', ')}
          </Text>
        )
      }
      footer={
        changes.length > 0 ? (
          <Button
            label={t('import.apply', { count: changes.length })}
            disabled={album.readOnly}
            onPress={() => void save()}
          />
        ) : (
          <Button kind="outline" label={t('import.edit')} onPress={onBack} />
        )
      }
    >
      {album.readOnly && <ReadOnlyNotice />}
      {!saysSomething && reading.unread.length === 0 && (
        <Banner tone="error" message={t('import.nothingRead')} />
      )}
      <ListQuestions {...read} />
      {saysSomething && (
        <>
          <ImportOptions {...read} />
          <Section title={t('changes.title')}>
            {kinds.length === 0 && <Banner message={t('changes.none')} />}
            {kinds.map((kind) => (
              <ChangeGroup
                key={kind}
                {...{ kind, catalog }}
                changes={preview[kind]}
                included={!leftOut[kind]}
                onInclude={(included) => setLeftOut({ ...leftOut, [kind]: !included })}
              />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
