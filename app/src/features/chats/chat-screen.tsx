import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useSafetyItems } from '@/features/blocks/safety-items';
import { openReport } from '@/features/moderation/open-report';
import { PinnedOffer } from '@/features/offers/pinned-offer';
import { json, refusalOf } from '@/platform/api';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { ChatFooter } from './chat-footer';
import { chatsApi, refreshChats, useChat } from './chats-api';
import { MessageList } from './message-list';
import { partnerName } from './partner-name';
import { useTimeline } from './use-timeline';

const leaveChat = (): void => router.dismissTo('/chats');

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdultGate title={useTranslation('chats').t('title')}>
      <Conversation key={id} chatId={id} />
    </AdultGate>
  );
}

function Conversation({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation(['chats', 'safety']);
  const [menuOpen, setMenuOpen] = useState(false);
  const detail = useChat(chatId);
  const { query, ...paging } = useTimeline(chatId, detail.data?.seq);
  const back = router.canGoBack() || leaveChat;

  if (refusalOf(detail.error, 'not-found')) {
    return (
      <Screen title={t('title')} back={back}>
        <EmptyState
          icon={MessageCircleOff}
          title={t('safety:chatGone.title')}
          message={t('safety:chatGone.message')}
        >
          <Button
            kind="outline"
            label={t('report')}
            onPress={() => openReport({ kind: 'chat', id: chatId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  const chat = detail.data;
  return (
    <Screen
      title={chat ? partnerName(chat) : t('title')}
      back={back}
      scroll={false}
      actions={[
        !!chat && { icon: EllipsisVertical, label: t('options'), onPress: () => setMenuOpen(true) },
      ]}
      footer={chat && <ChatFooter chat={chat} />}
    >
      <QueryView query={detail}>
        {(loaded) => (
          <>
            <PinnedOffer chat={loaded} />
            <QueryView query={query}>
              {(timeline) => (
                <MessageList chat={loaded} timeline={timeline} onBlocked={leaveChat} {...paging} />
              )}
            </QueryView>
            <ChatMenu chat={loaded} visible={menuOpen} onDismiss={() => setMenuOpen(false)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface ChatMenuProps {
  chat: ChatDetail;
  visible: boolean;
  onDismiss: () => void;
}

function ChatMenu({ chat, ...menu }: ChatMenuProps): ReactElement {
  const { t } = useTranslation('chats');
  const safetyItems = useSafetyItems(leaveChat);
  const close = useMutation({
    mutationFn: () => json(chatsApi.chats[':id'].close.$post({ param: { id: chat.id } })),
    onSuccess: refreshChats,
  });
  async function askToClose(): Promise<void> {
    const question = {
      title: t('close.question'),
      message: t('close.effect'),
      confirmLabel: t('close.action'),
    };
    if (await confirm(question)) close.mutate();
  }
  return (
    <Menu
      {...menu}
      title={partnerName(chat)}
      items={[
        !chat.partner.deleted && {
          label: t('viewProfile'),
          icon: UserRound,
          onPress: () => router.push(`/collectors/${chat.partner.userId}`),
        },
        chat.status === 'open' && {
          label: t('close.action'),
          icon: CircleX,
          onPress: () => void askToClose(),
        },
        ...safetyItems({ kind: 'chat', id: chat.id }, chat.partner),
      ]}
    />
  );
}
