import type { ListingCard, Message } from '@sticker-trade/core/chats/message';
import { mediaUrl } from '@sticker-trade/core/photos/photo';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/features/photos/photo';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { formatTime } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { Bubble } from './bubble';

interface MessageRowProps {
  message: Message;
  /** Null for my own. */
  senderName: string | null;
  /** Photos from someone not yet answered stay hidden until tapped. */
  hidePhotos: boolean;
  /** It was taken down after this device had read it. */
  removed: boolean;
  onOptions: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  senderName,
  hidePhotos,
  removed,
  onOptions,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chats');
  const { type, body, mediaId, listing } = message;
  const mine = senderName === null;
  const time = formatTime(message.sentAt);

  if (removed || type === 'removed') {
    return (
      <Bubble mine={mine} caption={time}>
        <Text color="quiet">{t('preview.removed')}</Text>
      </Bubble>
    );
  }
  if (type === 'text') {
    const label = t('message.from', { name: senderName ?? t('message.you'), time, text: body });
    return (
      <Bubble mine={mine} caption={time} label={label} onPress={() => onOptions(message)}>
        <Text>{body}</Text>
      </Bubble>
    );
  }
  return (
    <Row gap="none" justify={mine ? 'flex-end' : 'flex-start'}>
      <Bubble mine={mine} caption={time}>
        {mediaId && <ChatPhoto url={mediaUrl(mediaId)} hidden={hidePhotos && !mine} />}
        {listing && <ListingSummary listing={listing} />}
        {!mediaId && !listing && (
          <Text color="quiet">
            {t(type === 'photo' ? 'message.removedPhoto' : 'message.removedListing')}
          </Text>
        )}
        {body ? <Text>{body}</Text> : null}
      </Bubble>
      {!mine && (
        <IconButton
          icon={Ellipsis}
          color="quiet"
          label={t('message.options')}
          onPress={() => onOptions(message)}
        />
      )}
    </Row>
  );
});

function ChatPhoto({ url, hidden }: { url: string; hidden: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chats');
  const [revealed, setRevealed] = useState(false);
  const [viewing, setViewing] = useState(false);
  if (hidden && !revealed) {
    return (
      <Touchable style={[styles.photo, styles.veil]} onPress={() => setRevealed(true)}>
        <Icon icon={EyeOff} color="quiet" />
        <Text variant="small" color="quiet" center>
          {t('message.hiddenPhoto')}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable aria-label={t('message.viewPhoto')} onPress={() => setViewing(true)}>
        <Photo url={url} style={styles.photo} />
      </Touchable>
      <PhotoViewer url={viewing ? url : null} onDismiss={() => setViewing(false)} />
    </>
  );
}

function ListingSummary({ listing }: { listing: ListingCard }): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <Touchable
      style={useStyles().listing}
      onPress={() => router.push(`/listings/${listing.listingId}`)}
    >
      <StickerTile sticker={listing} copies={1} width={48} />
      <Column gap="none" grow>
        <Text variant="caption" color="quiet">
          {listing.name || t('preview.listing')}
        </Text>
        <Text variant="heading">{`${listing.priceText} ${listing.currency}`}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: {
    width: 220,
    maxWidth: '100%',
    height: 200,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    backgroundColor: colors.well,
  },
  listing: {
    width: 220,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.xs,
  },
}));
