import { FlashList } from '@shopify/flash-list';
import type { ChatPage } from '@sticker-trade/core/chats/chat';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useMe } from '@/features/accounts/use-me';
import { useAgreedOffers } from '@/features/offers/use-agreed-offers';
import { json } from '@/platform/api';
import { useOnline } from '@/platform/online';
import { usePages } from '@/platform/use-pages';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ShowMore } from '@/ui/show-more';
import { EmptyState } from '@/ui/states';
import { SPACE } from '@/ui/theme';
import { ChatRow } from './chat-row';
import { CHAT_LIST_KEY, chatsApi, useInbox } from './chats-api';

export function ChatsScreen(): ReactElement {
  return (
    <AdultGate title={useTranslation('chats').t('title')}>
      <ChatList />
    </AdultGate>
  );
}

function ChatList(): ReactElement {
  const { t } = useTranslation('chats');
  const max = PLAN_LIMITS.openChats[useMe().plan];
  const used = useInbox()?.slotsUsed;
  const online = useOnline();
  const query = usePages(CHAT_LIST_KEY, (cursor): Promise<ChatPage> =>
    json(chatsApi.chats.$get({ query: { cursor } })),
  );
  const chats = query.data?.pages.flatMap((page) => page.chats) ?? [];
  const reachable = online && !query.isError;

  return (
    <Screen
      title={t('title')}
      subtitle={used && max < Infinity ? t('slots', { used, max }) : undefined}
      scroll={!online || chats.length === 0}
    >
      <QueryView query={query} needsNetwork>
        {() =>
          chats.length === 0 ? (
            <EmptyState
              icon={MessagesSquare}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.navigate('/matches') }}
            />
          ) : (
            <FlashList
              data={chats}
              contentContainerStyle={{ padding: SPACE.lg }}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ChatRow chat={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={<ShowMore query={query} />}
            />
          )
        }
      </QueryView>
      {!reachable && <SavedChecklists />}
    </Screen>
  );
}

/** The way to a meet-up's checklist when its chat is out of reach. */
function SavedChecklists(): ReactElement | null {
  const { t } = useTranslation(['chats', 'offers']);
  const myId = useMe().id;
  const offers = useAgreedOffers();
  if (offers.length === 0) return null;
  return (
    <Section title={t('checklists')}>
      <RowGroup>
        {offers.map((offer) => {
          const { give, receive } = swapFor(offer, myId);
          return (
            <ListRow
              key={offer.id}
              icon={ListChecks}
              title={offer.partnerName}
              subtitle={t('offers:summary', { give: give.length, get: receive.length })}
              onPress={() => router.push(`/offers/${offer.id}/checklist`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
