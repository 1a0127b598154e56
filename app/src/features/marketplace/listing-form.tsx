import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import {
  currencySchema,
  priceTextSchema,
  type Listing,
} from '@sticker-trade/core/marketplace/listing';
import type { Media } from '@sticker-trade/core/photos/photo';
import Camera from 'lucide-react-native/icons/camera';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { wordError } from '@/features/moderation/word-error';
import { Photo } from '@/features/photos/photo';
import { PhotoMenu } from '@/features/photos/photo-menu';
import { UploadList } from '@/features/photos/upload-list';
import { uploadMedia } from '@/features/photos/upload-photo';
import { useUploadQueue } from '@/features/photos/use-upload-queue';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS } from '@/ui/theme';

export interface Terms {
  /** Only when a new photo was taken. */
  mediaId: string | undefined;
  priceText: string;
  currency: string;
}

interface ListingFormProps {
  title: string;
  submitLabel: string;
  initial: Pick<Listing, 'stickerId' | 'sticker' | 'priceText' | 'currency'> & {
    photoUrl?: string;
  };
  saving: boolean;
  saveError: Error | null;
  onSubmit: (terms: Terms) => void;
}

export function ListingForm({
  title,
  submitLabel,
  initial,
  saving,
  saveError,
  onSubmit,
}: ListingFormProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('market');
  const name = useCatalogNames().stickerName(initial.sticker);
  const [priceText, setPriceText] = useState(initial.priceText);
  const [currency, setCurrency] = useState(initial.currency);
  const [media, setMedia] = useState<Media>();
  const [choosing, setChoosing] = useState(false);
  const [tried, setTried] = useState(false);
  const queue = useUploadQueue(`listing:${initial.stickerId}`, async (attempt) => {
    setMedia({ ...(await uploadMedia(attempt, { purpose: 'listing' })), url: attempt.photo.uri });
  });

  const url = media?.url ?? initial.photoUrl;
  const waiting = queue.uploads.length > 0;
  const goodPrice = v.is(priceTextSchema, priceText);
  const goodCurrency = v.is(currencySchema, currency);

  function submit(): void {
    setTried(true);
    if (goodPrice && goodCurrency) onSubmit({ mediaId: media?.id, priceText, currency });
  }

  async function leave(): Promise<void> {
    const changed = media ?? (priceText !== initial.priceText || currency !== initial.currency);
    const question = { title: t('form.leave'), confirmLabel: t('form.discard'), danger: true };
    if (!changed || (await confirm(question))) goBack();
  }

  return (
    <Screen
      title={title}
      width="form"
      back={() => void leave()}
      footer={
        <Button label={submitLabel} disabled={!url || waiting} loading={saving} onPress={submit} />
      }
    >
      <OfflineBanner />
      <Row gap="lg">
        {url ? (
          <Photo
            url={url}
            label={t('photoOf', { number: initial.sticker.number })}
            style={styles.photo}
          />
        ) : (
          <View style={[styles.photo, styles.slot]}>
            <Icon icon={Camera} size={32} color="outline" />
          </View>
        )}
        <Column gap="sm" grow>
          <Column gap="none">
            <Text variant="title">{initial.sticker.number}</Text>
            {name ? <Text color="quiet">{name}</Text> : null}
          </Column>
          {!url && (
            <Text variant="small" color="quiet">
              {t('form.photoNeeded')}
            </Text>
          )}
          <Button
            compact
            kind="secondary"
            label={t(url ? 'form.changePhoto' : 'form.addPhoto')}
            disabled={waiting}
            onPress={() => setChoosing(true)}
          />
        </Column>
      </Row>
      <UploadList queue={queue} />
      <Row gap="md" align="flex-start" wrap>
        <Column basis={170}>
          <Field
            label={t('form.price')}
            placeholder={t('form.priceExample')}
            value={priceText}
            error={
              tried && !goodPrice
                ? t('form.priceError', { max: SIZE_LIMITS.priceLength })
                : wordError(saveError)
            }
            onChangeText={setPriceText}
          />
        </Column>
        <Column basis={70}>
          <Field
            label={t('form.currency')}
            value={currency}
            maxLength={3}
            autoCapitalize="characters"
            autoCorrect={false}
            error={tried && !goodCurrency ? t('form.currencyError') : undefined}
            onChangeText={setCurrency}
          />
        </Column>
      </Row>
      <Banner tone="neutral" icon={HandCoins} message={t('noMoney')} />
      <PhotoMenu visible={choosing} onDismiss={() => setChoosing(false)} onPick={queue.add} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { width: 128, height: 168, borderRadius: RADIUS.tile },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
