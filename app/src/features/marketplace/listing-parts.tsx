import type { Listing } from '@sticker-trade/core/marketplace/listing';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { useStartChat } from '@/features/chats/use-start-chat';
import { Tag } from '@/ui/badges';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

interface ListingProps {
  listing: Listing;
}

export function Price({ listing, large }: ListingProps & { large?: boolean }): ReactElement {
  return (
    <Text variant={large ? 'title' : 'heading'} color="primary">
      {listing.priceText}
      <Text variant="label" color="quiet">{` ${listing.currency}`}</Text>
    </Text>
  );
}

/** Its status when that is news, or else whether the viewer needs the sticker. */
export function ListingTag({ listing }: ListingProps): ReactElement | null {
  const { t } = useTranslation('market');
  const { status, sellerId, missing } = listing;
  if (useMe().id === sellerId || status !== 'active') {
    return <Tag tone={status === 'active' ? 'primary' : 'neutral'} label={t(`status.${status}`)} />;
  }
  return missing ? <Tag tone="spare" label={t('needIt')} /> : null;
}

export function ContactButton({
  listing,
  compact,
}: ListingProps & { compact?: boolean }): ReactElement {
  const { t } = useTranslation('market');
  const startChat = useStartChat();
  return (
    <Button
      compact={compact}
      kind={compact ? 'secondary' : 'primary'}
      icon={MessageCircle}
      label={t('contact')}
      loading={startChat.isPending}
      onPress={() => startChat.mutate({ userId: listing.sellerId, listingId: listing.id })}
    />
  );
}
