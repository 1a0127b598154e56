import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import type { Message } from '@sticker-trade/core/chats/message';
import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafetyItems } from '@/features/blocks/safety-items';
import { OfferLine } from '@/features/offers/offer-line';
import { formatDate } from '@/i18n/format';
import { copyText } from '@/platform/clipboard';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { MessageRow } from './message-row';
import { useOutbox } from './outbox';
import { partnerName } from './partner-name';
import type { Timeline } from './timeline';
import { UnsentMessages } from './unsent-messages';

interface MessageListProps {
  chat: ChatDetail;
  timeline: Timeline;
  loadEarlier: () => void;
  loadingEarlier: boolean;
  onBlocked: () => void;
}

const dayOf = (message?: Message): string | undefined =>
  message && new Date(message.sentAt).toDateString();

/** Inverted, so that it opens at the latest message and earlier pages shift nothing. */
export function MessageList({
  chat,
  timeline,
  loadEarlier,
  loadingEarlier,
  onBlocked,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chats');
  const [chosen, setChosen] = useState<Message>();
  const safetyItems = useSafetyItems(onBlocked);
  const list = useRef<FlatList<Message>>(null);
  const outbox = useOutbox();
  const { messages, offers } = timeline;
  const isTheirs = ({ senderId }: Message): boolean => senderId === chat.partner.userId;

  useEffect(
    () =>
      outbox.state.subscribe(({ unsent }, before) => {
        if (unsent.length > before.unsent.length) list.current?.scrollToOffset({ offset: 0 });
      }),
    [outbox],
  );

  function renderMessage({ item, index }: { item: Message; index: number }): ReactElement {
    const offer = offers[item.offerId ?? ''];
    return (
      <Column gap="xs" style={styles.row}>
        {dayOf(item) !== dayOf(messages[index + 1]) && (
          <Text variant="caption" color="quiet" center style={styles.day}>
            {formatDate(item.sentAt, { weekday: 'long', day: 'numeric', month: 'long' })}
          </Text>
        )}
        {offer ? (
          <OfferLine offer={offer} />
        ) : (
          <MessageRow
            message={item}
            senderName={isTheirs(item) ? partnerName(chat) : null}
            hidePhotos={chat.stage !== 'talking'}
            removed={chat.removedIds.includes(item.id)}
            onOptions={setChosen}
          />
        )}
      </Column>
    );
  }

  const beginning = timeline.hasEarlier ? (
    <Button kind="text" label={t('earlier')} loading={loadingEarlier} onPress={loadEarlier} />
  ) : (
    <Column>
      <Banner tone="neutral" icon={ShieldCheck} message={t('meetSafely')} />
      {messages.length === 0 && chat.status === 'open' && (
        <Text color="quiet" center>
          {t('start')}
        </Text>
      )}
    </Column>
  );

  return (
    <>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('messages')}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        initialNumToRender={15}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
        contentContainerStyle={styles.content}
        onEndReached={loadEarlier}
        ListHeaderComponent={<UnsentMessages chatId={chat.id} arrived={messages} />}
        ListFooterComponent={beginning}
      />
      {chosen && (
        <Menu
          visible
          title={t('message.label')}
          onDismiss={() => setChosen(undefined)}
          items={[
            chosen.body !== '' && {
              label: t('message.copy'),
              icon: Copy,
              onPress: () =>
                void copyText(chosen.body).then((done) => done && toast(t('message.copied'))),
            },
            ...(isTheirs(chosen)
              ? safetyItems({ kind: 'message', id: chosen.id }, chat.partner)
              : []),
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md },
  row: { paddingBottom: SPACE.xs },
  day: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
