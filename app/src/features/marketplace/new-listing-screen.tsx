import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { sparesOf } from '@sticker-trade/core/inventory/copies';
import { groupBySection } from '@sticker-trade/core/inventory/sections';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { openPaywall, usePlanGate } from '@/features/accounts/use-plan-gate';
import { StickerGrid } from '@/features/catalogs/sticker-grid';
import { captionOf, useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { deviceCurrency } from '@/platform/device-locale';
import { Flag } from '@/ui/flag';
import { Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ListingForm, type Terms } from './listing-form';
import { listingsApi, useListings, useListingStep } from './use-listings';

export function NewListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  if (!usePlanGate().allows('listings')) {
    const action = { label: t('pro.action'), onPress: () => openPaywall('listings') };
    return (
      <Screen title={t('sell')}>
        <EmptyState
          gold
          icon={Tag}
          title={t('pro.title')}
          message={t('pro.message')}
          action={action}
        />
      </Screen>
    );
  }
  return (
    <AdultGate title={t('sell')}>
      <WithAlbum title={t('sell')}>{(open) => <ChooseSpare {...open} />}</WithAlbum>
    </AdultGate>
  );
}

function ChooseSpare({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('market');
  const { stickerId } = useLocalSearchParams<{ stickerId?: string }>();
  const { sectionName, stickerLabel } = useCatalogNames();
  const collection = useCollection(album.id);
  const spares = catalog.stickers.filter(({ id }) => sparesOf(collection.get(id) ?? 0) > 0);
  const sticker = spares.find(({ id }) => id === stickerId);
  if (sticker) return <NewListing key={sticker.id} sticker={sticker} />;
  return (
    <Screen title={t('sell')} subtitle={t('form.choose')} scroll={false}>
      <StickerGrid
        groups={groupBySection(catalog, spares)}
        empty={
          <EmptyState icon={Tag} title={t('form.noSpares')} message={t('form.noSparesMessage')} />
        }
        renderHeading={({ section }) => (
          <Row>
            <Flag code={section.code} />
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
              {sectionName(section)}
            </Text>
          </Row>
        )}
        renderTile={(spare, width) => (
          <StickerTile
            sticker={spare}
            copies={collection.get(spare.id) ?? 0}
            caption={captionOf(spare)}
            label={stickerLabel(spare, collection.get(spare.id))}
            width={width}
            onPress={() => router.setParams({ stickerId: spare.id })}
          />
        )}
      />
    </Screen>
  );
}

function NewListing({ sticker }: { sticker: Sticker }): ReactElement {
  const { t } = useTranslation('market');
  const stickerId = sticker.id;
  const earlier = useListings({ mine: 'true', stickerId });
  const latest = useListings({ mine: 'true' });
  const publish = useListingStep(({ mediaId = '', ...terms }: Terms) =>
    listingsApi.$post({ json: { ...terms, mediaId, stickerId } }),
  );

  if (!earlier.isFetchedAfterMount || !latest.data) {
    return (
      <Screen title={t('sell')}>
        <QueryView query={{ ...latest, data: undefined }}>{() => null}</QueryView>
      </Screen>
    );
  }
  const listed = publish.data ?? earlier.data?.pages[0]?.listings[0];
  if (listed?.status === 'active') return <Redirect href={`/listings/${listed.id}`} />;
  const currency = latest.data.pages[0]?.listings[0]?.currency ?? deviceCurrency() ?? 'MXN';
  return (
    <ListingForm
      title={t('sell')}
      submitLabel={t('form.publish')}
      initial={{ stickerId, sticker, priceText: '', currency }}
      saving={publish.isPending}
      saveError={publish.error}
      onSubmit={(terms) => publish.mutate(terms, { onSuccess: () => toast(t('form.published')) })}
    />
  );
}
