import type { CatalogSummary } from '@sticker-trade/core/catalogs/catalog';
import type { Album } from '@sticker-trade/core/inventory/albums';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { useCatalogs } from '@/features/catalogs/use-catalog';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { AlbumCard } from './album-card';
import { useAlbumPreferences } from './album-preferences';
import { useAlbumChange, type AlbumChange } from './use-album-change';
import { useAlbums } from './use-albums';

export function AlbumsScreen(): ReactElement {
  const { t } = useTranslation('album');
  const albums = useAlbums();
  const catalogs = useCatalogs();
  const first = albums.data?.length === 0;
  return (
    <Screen title={first ? t('noAlbum.action') : t('picker.title')}>
      <QueryView query={catalogs}>
        {(all) => (
          <QueryView query={albums}>{(mine) => <Shelf catalogs={all} albums={mine} />}</QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function openAlbum({ id }: Album): void {
  void useAlbumPreferences.setState({ albumId: id });
  router.dismissTo('/');
}

function Shelf({
  catalogs,
  albums,
}: {
  catalogs: CatalogSummary[];
  albums: Album[];
}): ReactElement {
  const { t } = useTranslation('album');
  const { catalogName } = useCatalogNames();
  const gate = usePlanGate();
  const change = useAlbumChange();
  const activeCount = albums.filter(({ active }) => active).length;
  const full = !gate.allows('activeAlbums', activeCount);

  function cardOf(catalog: CatalogSummary): ReactElement {
    const album = albums.find(({ catalogId }) => catalogId === catalog.id);
    const name = catalogName(catalog);
    const start = { kind: 'start', catalogId: catalog.id } as const;
    const run = (wanted: AlbumChange): void => change.mutate(wanted, { onSuccess: openAlbum });
    const button = (
      action: 'start' | 'open' | 'putAside' | 'bringBack' | 'keep' | 'switchTo',
      kind: ComponentProps<typeof Button>['kind'],
      onPress: () => void,
    ): ReactElement => (
      <Button
        {...{ kind, onPress }}
        compact
        style={{ flexGrow: 1, flexShrink: 1 }}
        label={t(`picker.${action}`)}
        aria-label={t('picker.action', { action: t(`picker.${action}`), name })}
        disabled={change.isPending}
      />
    );
    const putAside = ({ id }: Album): void =>
      change.mutate(
        { kind: 'put-aside', id },
        { onSuccess: () => toast(t('picker.asideDone', { name })) },
      );

    return (
      <AlbumCard key={catalog.id} catalog={catalog} album={album}>
        {album?.active ? (
          <>
            {button('open', 'primary', () => openAlbum(album))}
            {album.readOnly &&
              button('keep', 'secondary', () => run({ kind: 'keep', id: album.id }))}
            {button('putAside', 'text', () => putAside(album))}
          </>
        ) : (
          <>
            {button(album ? 'bringBack' : 'start', full ? 'gold' : 'primary', () => {
              if (gate.pass('activeAlbums', activeCount)) run(start);
            })}
            {full && button('switchTo', 'text', () => run({ ...start, replace: true }))}
          </>
        )}
      </AlbumCard>
    );
  }

  const started = catalogs.filter(({ id }) => albums.some(({ catalogId }) => catalogId === id));
  const others = catalogs.filter((catalog) => !started.includes(catalog));
  return (
    <>
      <OfflineBanner />
      {started.length > 0 && <Section title={t('picker.mine')}>{started.map(cardOf)}</Section>}
      {full && <Banner tone="neutral" message={t('picker.freePlan')} />}
      {others.length > 0 && (
        <Section title={t(started.length > 0 ? 'picker.others' : 'noAlbum.title')}>
          {others.map(cardOf)}
        </Section>
      )}
    </>
  );
}
