import type { Listing } from '@sticker-trade/core/marketplace/listing';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useMe } from '@/features/accounts/use-me';
import { useBlock } from '@/features/blocks/use-block';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { openReport } from '@/features/moderation/open-report';
import { Photo } from '@/features/photos/photo';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { formatAgo } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { VerifiedBadge } from '@/ui/badges';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ContactButton, ListingTag, Price } from './listing-parts';
import { SoldSheet } from './sold-sheet';
import { listingsApi, useListing, useListingStep } from './use-listings';

export function ListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  return (
    <AdultGate title={t('listing')}>
      <ListingPage />
    </AdultGate>
  );
}

function ListingPage(): ReactElement {
  const { t } = useTranslation('market');
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  const mine = useMe().id === query.data?.sellerId;
  const active = query.data?.status === 'active' ? query.data : undefined;
  const [selling, setSelling] = useState(false);
  const markSold = <Button label={t('markSold')} onPress={() => setSelling(true)} />;
  return (
    <Screen
      title={t('listing')}
      footer={active && (mine ? markSold : <ContactButton listing={active} />)}
    >
      <QueryView query={query} needsNetwork>
        {(listing) => (
          <>
            <Details listing={listing} />
            {mine ? active && <OwnActions listing={listing} /> : <Seller listing={listing} />}
            <Banner tone="neutral" icon={HandCoins} message={t('noMoney')} />
          </>
        )}
      </QueryView>
      {selling && active && <SoldSheet listing={active} onDismiss={() => setSelling(false)} />}
    </Screen>
  );
}

function Details({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { sticker, photoUrl, createdAt } = listing;
  const name = useCatalogNames().stickerName(sticker);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={t('enlarge')} onPress={() => setEnlarged(true)}>
        <Photo url={photoUrl} fit="contain" style={styles.photo} />
      </Touchable>
      <Column gap="none">
        <Row justify="space-between" wrap>
          <Text variant="title" role="heading" aria-level={2}>
            {sticker.number}
          </Text>
          <Price large listing={listing} />
        </Row>
        <Row justify="space-between" wrap>
          <Text color="quiet">{[name, formatAgo(createdAt)].filter(Boolean).join(' · ')}</Text>
          <ListingTag listing={listing} />
        </Row>
      </Column>
      <PhotoViewer
        url={enlarged ? photoUrl : undefined}
        label={t('photoOf', { number: sticker.number })}
        onDismiss={() => setEnlarged(false)}
      />
    </>
  );
}

function Seller({ listing: { id, seller, distanceKm } }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const block = useBlock(goBack);
  return (
    <RowGroup>
      <ListRow
        title={seller.displayName}
        subtitle={t('common:distance', { km: distanceKm })}
        left={<Avatar name={seller.displayName} />}
        right={
          <Row gap="xs">
            {seller.verified && <VerifiedBadge compact />}
            <Rating average={seller.ratingAvg} count={seller.ratingCount} />
          </Row>
        }
        onPress={() => router.push(`/collectors/${seller.userId}`)}
      />
      <Row gap="none" justify="space-around" wrap>
        <Button
          compact
          kind="dangerText"
          icon={Flag}
          label={t('report')}
          onPress={() => openReport({ kind: 'listing', id })}
        />
        <Button
          compact
          kind="dangerText"
          icon={Ban}
          label={t('block')}
          onPress={() => block(seller)}
        />
      </Row>
    </RowGroup>
  );
}

function OwnActions({ listing: { id } }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const remove = useListingStep(() => listingsApi[':id'].$delete({ param: { id } }));
  async function askToRemove(): Promise<void> {
    const question = { title: t('remove.title'), message: t('remove.message'), danger: true };
    if (!(await confirm({ ...question, confirmLabel: t('remove.action') }))) return;
    remove.mutate();
  }
  return (
    <RowGroup>
      <ListRow
        icon={Pencil}
        title={t('edit')}
        onPress={() => router.push(`/listings/${id}/edit`)}
      />
      <ListRow
        danger
        icon={Trash}
        chevron={false}
        title={t('remove.action')}
        disabled={remove.isPending}
        onPress={() => void askToRemove()}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ photo: { height: 260, borderRadius: RADIUS.card } });
