import type { Message } from '@sticker-trade/core/chats/message';
import { Refusal } from '@sticker-trade/core/errors/failures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { failureMessage } from '@/i18n/failure-message';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Bubble } from './bubble';
import { useOutbox, type Unsent } from './outbox';
import { useDraft } from './use-draft';

/** Shows this chat's part of the outbox, until each message appears among `arrived`. */
export function UnsentMessages({
  chatId,
  arrived,
}: {
  chatId: string;
  arrived: readonly Message[];
}): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const outbox = useOutbox();
  const draft = useDraft(chatId);
  const { unsent, delayedBy } = useStore(outbox.state);
  const failureOf = ({ refusal }: Unsent): unknown => (refusal ? new Refusal(refusal) : delayedBy);
  const shown = unsent.filter(
    (item) => item.chatId === chatId && !arrived.some(({ clientId }) => clientId === item.clientId),
  );
  return (
    <Column gap="xs">
      {shown.map((item) => (
        <Column key={item.clientId} gap="xs" align="flex-end">
          <Bubble mine caption={failureOf(item) ? '' : t('message.sending')}>
            <Text>{item.body}</Text>
          </Bubble>
          {failureOf(item) !== undefined && (
            <Row gap="none" wrap justify="flex-end">
              <Text variant="small" color="error" role="alert">
                {t('message.notSent', { reason: failureMessage(failureOf(item)) })}
              </Text>
              <Row gap="none">
                <Button
                  compact
                  kind="text"
                  label={t('message.edit')}
                  onPress={() => draft.takeBack(item)}
                />
                <Button
                  compact
                  kind="text"
                  label={t('common:retry')}
                  onPress={() => void outbox.retry(item).catch(console.warn)}
                />
              </Row>
            </Row>
          )}
        </Column>
      ))}
    </Column>
  );
}
