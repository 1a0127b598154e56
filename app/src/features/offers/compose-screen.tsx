import type { ChatSpares } from '@sticker-trade/core/offers/offer';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { AGREED_STATUSES } from '@sticker-trade/core/offers/transitions';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { useChat } from '@/features/chats/chats-api';
import { useInventory } from '@/features/inventory/use-inventory';
import { json } from '@/platform/api';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Composer } from './composer';
import { offersApi } from './use-agreed-offers';

/** Starts from the offer being countered or changed, else from the address, else from an even swap. */
export function ComposeScreen(): ReactElement {
  const { t } = useTranslation('offers');
  const { id, offerId, give, receive } = useLocalSearchParams<{
    id: string;
    offerId?: string;
    give?: string;
    receive?: string;
  }>();
  const myId = useMe().id;
  const inventory = useInventory();
  const chat = useChat(id);
  const base = chat.data?.offers.find((offer) => offer.id === offerId);
  const replacesId =
    base && AGREED_STATUSES.includes(base.status) ? base.id : (base?.replacesId ?? undefined);

  const spares = useQuery({
    queryKey: ['spares', id, offerId],
    queryFn: async (): Promise<ChatSpares> => {
      await inventory.flush();
      return json(offersApi.chats[':id'].spares.$get({ param: { id }, query: { replacesId } }));
    },
    enabled: chat.data !== undefined,
    // The suggestion is made once, so it must never come from an earlier visit's counts.
    gcTime: 0,
  });

  if (!chat.data || !spares.data) {
    return (
      <Screen title={t('compose.title')}>
        <QueryView<unknown> query={chat.data ? spares : chat}>{() => null}</QueryView>
      </Screen>
    );
  }
  const ids = (list = ''): string[] => list.split(',').filter(Boolean);
  const asked =
    (give ?? receive) === undefined ? undefined : { give: ids(give), receive: ids(receive) };
  return (
    <Composer
      chat={chat.data}
      spares={spares.data}
      start={base ? swapFor(base, myId) : asked}
      replacesId={replacesId ?? null}
    />
  );
}
