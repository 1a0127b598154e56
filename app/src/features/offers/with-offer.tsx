import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import type { OfferStatus } from '@sticker-trade/core/offers/transitions';
import { useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { backToChat, useOffer } from './use-offer';

interface WithOfferProps {
  title: string;
  /** The statuses in which the screen applies. */
  statuses: readonly OfferStatus[];
  children: (offer: TradeOffer) => ReactElement;
}

/** Loads the offer that the address names, and stands in for its screen while that does not apply. */
export function WithOffer({ title, statuses, children }: WithOfferProps): ReactElement {
  const { t } = useTranslation('offers');
  const query = useOffer(useLocalSearchParams<{ id: string }>().id);
  if (query.data && statuses.includes(query.data.status)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {(offer) => (
          <EmptyState
            icon={ArrowLeftRight}
            title={t('gone.title')}
            message={t('gone.message')}
            action={{ label: t('gone.action'), onPress: () => backToChat(offer) }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
