import type { Chat } from '@sticker-trade/core/chats/chat';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAgo } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { CountBadge, Tag, VerifiedBadge } from '@/ui/badges';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { partnerName } from './partner-name';

const PROMPT_TONES = {
  answer: 'spare',
  rate: 'spare',
  reserved: 'gold',
  agreed: 'primary',
  waiting: 'neutral',
} as const;

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const { lastMessage: last, stage, prompt, unread } = chat;
  const readOnly = chat.readOnly && stage !== 'request-received';
  const text = last && (last.type === 'text' ? last.body : t(`preview.${last.type}`));
  const preview =
    last?.senderId === chat.partner.userId ? text : text && t('preview.mine', { text });

  return (
    <Card style={styles.row} onPress={() => router.push(`/chats/${chat.id}`)}>
      <Avatar name={chat.partner.displayName} size={48} />
      <Column gap="xs" grow>
        <Row gap="xs" wrap>
          <Row gap="xs" basis={120}>
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {partnerName(chat)}
            </Text>
            {chat.partner.verified && <VerifiedBadge compact />}
          </Row>
          <Text variant="caption" color="quiet">
            {formatAgo(chat.lastMessageAt)}
          </Text>
        </Row>
        <Row>
          <Text
            variant={unread > 0 ? 'label' : 'small'}
            color={unread > 0 ? 'ink' : 'quiet'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview ?? t('preview.none')}
          </Text>
          {unread > 0 && (
            <Row accessible role="img" aria-label={t('unread', { count: unread })}>
              <CountBadge count={unread} />
            </Row>
          )}
        </Row>
        {(stage !== 'talking' || prompt !== null || readOnly) && (
          <Row gap="xs" wrap>
            {stage !== 'talking' && (
              <Tag
                label={t(`stage.${stage}`)}
                tone={stage === 'request-received' ? 'primary' : 'neutral'}
              />
            )}
            {readOnly && <Tag label={t('readOnly')} />}
            {prompt && <Tag label={t(`prompt.${prompt}`)} tone={PROMPT_TONES[prompt]} />}
          </Row>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
    marginBottom: SPACE.sm,
  },
  name: { flexShrink: 1 },
  preview: { flex: 1 },
});
