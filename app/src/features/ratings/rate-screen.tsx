import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { useMutation } from '@tanstack/react-query';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshChats, useChat } from '@/features/chats/chats-api';
import { wordError } from '@/features/moderation/word-error';
import { useSides } from '@/features/offers/offer-sides';
import { backToChat } from '@/features/offers/use-offer';
import { WithOffer } from '@/features/offers/with-offer';
import { json } from '@/platform/api';
import { OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Emblem } from '@/ui/emblem';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ratingsApi } from './ratings-api';

export function RateScreen(): ReactElement {
  return (
    <WithOffer title={useTranslation('offers').t('rate.title')} statuses={['completed']}>
      {(offer) => <Rate offer={offer} />}
    </WithOffer>
  );
}

function Rate({ offer }: { offer: TradeOffer }): ReactElement {
  const { t } = useTranslation('offers');
  const name = useChat(offer.chatId).data?.partner.displayName;
  const gained = useSides(offer).get.length;
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const rating = useMutation({
    mutationFn: () =>
      json(
        ratingsApi.offers[':id'].rating.$post({
          param: { id: offer.id },
          json: { stars, comment },
        }),
      ),
    onSuccess: async () => {
      await refreshChats();
      backToChat(offer);
      toast(t('rate.thanks'));
    },
  });
  const max = SIZE_LIMITS.commentLength;
  const length = Array.from(comment.trim()).length;

  return (
    <Screen
      title={t('rate.title')}
      footer={
        <Button
          label={t('rate.send')}
          disabled={stars === 0 || length > max}
          loading={rating.isPending}
          onPress={() => rating.mutate()}
        />
      }
    >
      <OfflineBanner />
      <Column gap="xs" align="center">
        <Emblem icon={PartyPopper} gold />
        <Text variant="title" center>
          {t('rate.done')}
        </Text>
        {gained > 0 && (
          <Text color="quiet" center>
            {t('rate.gained', { count: gained })}
          </Text>
        )}
      </Column>
      <Card>
        {name ? (
          <Text variant="strong" center>
            {t('rate.question', { name })}
          </Text>
        ) : null}
        <Stars value={stars} onChange={setStars} />
        <Field
          multiline
          label={t('rate.comment')}
          value={comment}
          hint={t('rate.length', { length, max })}
          error={length > max ? t('rate.tooLong', { max }) : wordError(rating.error)}
          onChangeText={setComment}
        />
      </Card>
    </Screen>
  );
}
