import type { Listing } from '@sticker-trade/core/marketplace/listing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/features/accounts/use-me';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Photo } from '@/features/photos/photo';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ContactButton, ListingTag, Price } from './listing-parts';

export function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { id, sticker, seller, distanceKm } = listing;
  const mine = useMe().id === listing.sellerId;
  const name = useCatalogNames().stickerName(sticker);
  return (
    <Card role="group" aria-label={sticker.number} style={styles.card}>
      <Touchable role="link" style={styles.summary} onPress={() => router.push(`/listings/${id}`)}>
        <Photo url={listing.photoUrl} style={styles.photo} />
        <Column gap="none">
          <Text variant="heading" numberOfLines={2}>
            {sticker.number}
            {name ? <Text variant="small" color="quiet">{`  ${name}`}</Text> : null}
          </Text>
          <Price listing={listing} />
          {!mine && (
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {`${t('distance', { km: distanceKm })} · ${seller.displayName}`}
            </Text>
          )}
        </Column>
        <View style={styles.tag}>
          <ListingTag listing={listing} />
        </View>
      </Touchable>
      {!mine && <ContactButton compact listing={listing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACE.sm, gap: SPACE.sm },
  summary: { flexGrow: 1, gap: SPACE.sm },
  photo: { aspectRatio: 0.9, borderRadius: RADIUS.tile },
  tag: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
});
