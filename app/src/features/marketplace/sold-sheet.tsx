import type { Listing, Sale } from '@sticker-trade/core/marketplace/listing';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAT_LIST_KEY, chatsApi, refreshChats } from '@/features/chats/chats-api';
import { json } from '@/platform/api';
import { usePages } from '@/platform/use-pages';
import { Avatar } from '@/ui/avatar';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Sheet } from '@/ui/sheet';
import { ShowMore } from '@/ui/show-more';
import { toast } from '@/ui/toast';
import { listingsApi, useListingStep } from './use-listings';

interface SoldSheetProps {
  listing: Listing;
  onDismiss: () => void;
}

/** Asks who bought it: someone in an open chat, or someone else. */
export function SoldSheet({ listing: { id }, onDismiss }: SoldSheetProps): ReactElement {
  const { t } = useTranslation('market');
  const chats = usePages(CHAT_LIST_KEY, (cursor) =>
    json(chatsApi.chats.$get({ query: { cursor } })),
  );
  const sale = useListingStep((terms: Sale) =>
    listingsApi[':id'].sold.$post({ param: { id }, json: terms }),
  );

  async function sell(chatId?: string): Promise<void> {
    const sold = await sale.mutateAsync({ chatId }).catch(() => undefined);
    onDismiss();
    if (!sold) return;
    toast(t('sold.done'));
    if (!chatId) return;
    void refreshChats();
    router.push(`/chats/${chatId}`);
  }

  return (
    <Sheet visible title={t('sold.title')} padded={false} onDismiss={onDismiss}>
      <ListRow
        icon={HandCoins}
        title={t('sold.elsewhere')}
        subtitle={t('sold.elsewhereHint')}
        disabled={sale.isPending}
        onPress={() => void sell()}
      />
      <QueryView query={chats}>
        {({ pages }) =>
          pages
            .flatMap((page) => page.chats)
            .filter(({ status }) => status === 'open')
            .map(({ id: chatId, partner }) => (
              <ListRow
                key={chatId}
                left={<Avatar name={partner.displayName} size={32} />}
                title={partner.displayName}
                subtitle={t('sold.inChat')}
                disabled={sale.isPending}
                onPress={() => void sell(chatId)}
              />
            ))
        }
      </QueryView>
      <ShowMore query={chats} />
    </Sheet>
  );
}
