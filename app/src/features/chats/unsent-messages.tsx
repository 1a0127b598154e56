import type { Message } from '@sticker-trade/core/chats/message';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOnline } from '@/platform/online';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Bubble } from './bubble';
import { backToDraft, drain, retry, useOutbox } from './outbox';

const RETRY_MS = 15 * SECOND;

/** Sends the outbox, and shows what is in it until each message appears among `arrived`. */
export function UnsentMessages({
  chatId,
  arrived,
}: {
  chatId: string;
  arrived: readonly Message[];
}): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const outbox = useOutbox(chatId);
  const unsent = useStore(outbox, (state) => state.unsent);
  const online = useOnline();

  useEffect(() => void drain(outbox, chatId), [outbox, chatId, unsent]);
  useEffect(() => {
    if (!online) return;
    const again = (): void => retry(outbox, ({ failure }) => failure?.offline === true);
    const timer = setInterval(again, RETRY_MS);
    again();
    return () => clearInterval(timer);
  }, [outbox, online]);

  const shown = unsent.filter(
    ({ clientId }) => !arrived.some((message) => message.clientId === clientId),
  );
  return (
    <Column gap="xs">
      {shown.map((item) => (
        <Column key={item.clientId} gap="xs" align="flex-end">
          <Bubble mine caption={item.failure ? '' : t('message.sending')}>
            <Text>{item.body}</Text>
          </Bubble>
          {item.failure && (
            <Row gap="none" wrap justify="flex-end">
              <Text variant="small" color="error" role="alert">
                {t('message.notSent', { reason: item.failure.reason })}
              </Text>
              <Row gap="none">
                <Button
                  compact
                  kind="text"
                  label={t('message.edit')}
                  onPress={() => backToDraft(outbox, item)}
                />
                <Button
                  compact
                  kind="text"
                  label={t('common:retry')}
                  onPress={() => retry(outbox, (other) => other === item)}
                />
              </Row>
            </Row>
          )}
        </Column>
      ))}
    </Column>
  );
}
