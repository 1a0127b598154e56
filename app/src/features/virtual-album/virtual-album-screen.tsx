import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { groupBySection, type SectionGroup } from '@sticker-trade/core/inventory/sections';
import type { Size } from '@sticker-trade/core/photos/photo';
import { bookOf } from '@sticker-trade/core/virtual-album/book';
import type { ScanRoutes } from '@sticker-trade/server/features/scans/routes';
import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPaywall, usePlanGate } from '@/features/accounts/use-plan-gate';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { TeamLine } from '@/features/inventory/team-heading';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { apiClient, json } from '@/platform/api';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { AlbumPage, InsideCover } from './album-page';
import { Book } from './book';
import { Paper } from './paper';
import { StickerSheet } from './sticker-sheet';

const api = apiClient<ScanRoutes>();

export function VirtualAlbumScreen(): ReactElement {
  const { t } = useTranslation('virtualAlbum');
  if (usePlanGate().allows('virtualAlbum')) {
    return <WithAlbum title={t('title')}>{(open) => <OpenBook {...open} />}</WithAlbum>;
  }
  return (
    <Screen title={t('title')}>
      <EmptyState
        gold
        icon={BookOpen}
        title={t('pro.title')}
        message={t('pro.message')}
        action={{ label: t('pro.action'), onPress: () => openPaywall('virtualAlbum') }}
      />
    </Screen>
  );
}

function OpenBook({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation(['virtualAlbum', 'common']);
  const { catalogName } = useCatalogNames();
  const book = useMemo(() => bookOf(catalog), [catalog]);
  const groups = useMemo(() => groupBySection(catalog), [catalog]);
  const collection = useCollection(album.id);
  const query = useQuery({
    queryKey: ['sticker-photos', album.id],
    queryFn: () => json(api.albums[':id'].photos.$get({ param: { id: album.id } })),
    meta: { keepOffline: true },
  });
  const photos = useMemo(
    () => new Map(query.data?.photos.map(({ stickerId, url }) => [stickerId, url])),
    [query.data],
  );
  const [stage, setStage] = useState<Size>();
  const [turnedTo, setPlace] = useState<number>();
  const [jumping, setJumping] = useState(false);
  const [enlarged, setEnlarged] = useState<Sticker>();

  const step = stage && stage.width > stage.height ? 2 : 1;
  const placeOf = (id?: string): number =>
    Math.max(
      1,
      book.findIndex((page) => page?.stickers.some((sticker) => sticker.id === id)),
    );
  // The book falls open where the last photo went in.
  const wanted = turnedTo ?? placeOf([...photos.keys()].find((id) => collection.get(id)));
  const place = wanted - (wanted % step);
  const contents = { catalog, collection, photos };
  const arrow = { color: 'onPrimarySoft', fill: 'primarySoft' } as const;

  function jump({ stickers: [first] }: SectionGroup): void {
    setPlace(placeOf(first?.id));
    setJumping(false);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={catalogName(catalog)}
      scroll={false}
      width="wide"
      footer={
        <Row justify="space-between">
          <IconButton
            {...arrow}
            icon={ChevronLeft}
            label={t('previous')}
            disabled={place === 0}
            onPress={() => setPlace(place - step)}
          />
          <Button
            kind="text"
            icon={ListOrdered}
            label={t('jump')}
            style={{ flexShrink: 1 }}
            onPress={() => setJumping(true)}
          />
          <IconButton
            {...arrow}
            icon={ChevronRight}
            label={t('next')}
            disabled={place + step >= book.length}
            onPress={() => setPlace(place + step)}
          />
        </Row>
      }
    >
      {!query.data && (query.isError || query.isPaused) && (
        <Banner
          tone="neutral"
          message={t('noPhotos')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      <View
        testID="stage"
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
      >
        {stage && (
          <Book
            stage={stage}
            places={book.length}
            place={place}
            step={step}
            onTurn={setPlace}
            renderPage={(at, size, open, justSwiped) => {
              const sheet = { size, left: at % 2 === 0 };
              const page = book[at];
              if (at === 0) return <InsideCover {...sheet} {...contents} />;
              if (!page) return <Paper {...sheet} />;
              const enlarge = (sticker: Sticker): unknown => justSwiped() || setEnlarged(sticker);
              return (
                <AlbumPage
                  {...sheet}
                  {...contents}
                  page={page}
                  onOpen={open ? enlarge : undefined}
                />
              );
            }}
          />
        )}
      </View>
      <Sheet visible={jumping} title={t('jump')} padded={false} onDismiss={() => setJumping(false)}>
        {groups.map((group) => (
          <TeamLine key={group.section.code} albumId={album.id} group={group} onPress={jump} />
        ))}
      </Sheet>
      {enlarged && (
        <StickerSheet
          sticker={enlarged}
          copies={collection.get(enlarged.id) ?? 0}
          url={photos.get(enlarged.id)}
          onDismiss={() => setEnlarged(undefined)}
        />
      )}
    </Screen>
  );
}
