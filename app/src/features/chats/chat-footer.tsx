import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import { REQUEST_LIMITS } from '@sticker-trade/core/chats/slots';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openPaywall } from '@/features/accounts/use-plan-gate';
import { PhotoMenu } from '@/features/photos/photo-menu';
import { UploadList } from '@/features/photos/upload-list';
import { uploadMedia } from '@/features/photos/upload-photo';
import { useUploadQueue } from '@/features/photos/use-upload-queue';
import { formatNumber } from '@/i18n/format';
import { json } from '@/platform/api';
import { messageInput } from '@/platform/message-input';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { chatsApi, refreshChats } from './chats-api';
import { deliverMessage } from './outbox';
import { useDraft } from './use-draft';

export function ChatFooter({ chat }: { chat: ChatDetail }): ReactElement {
  return (
    <>
      <OfflineBanner />
      <WayToReply chat={chat} />
    </>
  );
}

/** The message box, or why there is none and what to do about it. */
function WayToReply({ chat }: { chat: ChatDetail }): ReactElement {
  const { t } = useTranslation('chats');
  const { userId, displayName: name, deleted } = chat.partner;
  const reopen = useMutation({
    mutationFn: () => json(chatsApi.chats.$post({ json: { userId } })),
    onSuccess: refreshChats,
  });
  const left =
    chat.stage === 'request-sent' ? REQUEST_LIMITS.messages - chat.unanswered.messages : Infinity;

  if (deleted) return <Banner tone="neutral" message={t('notice.deleted')} />;
  if (chat.status === 'closed') {
    const action = { label: t('reopen'), onPress: () => reopen.mutate() };
    return <Banner tone="neutral" message={t('notice.closed')} action={action} />;
  }
  if (chat.readOnly) {
    const action = { label: t('notice.seePro'), onPress: () => openPaywall('openChats') };
    return <Banner tone="gold" message={t('notice.readOnly')} action={action} />;
  }
  if (left <= 0) return <Banner tone="neutral" message={t('notice.requestFull', { name })} />;
  return (
    <>
      {chat.stage !== 'talking' && (
        <Text variant="caption" color="quiet" center>
          {chat.stage === 'request-sent'
            ? t('notice.requestSent', { name, count: left })
            : t('notice.request', { name })}
        </Text>
      )}
      <MessageBox chatId={chat.id} />
    </>
  );
}

function MessageBox({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('chats');
  const draft = useDraft(chatId);
  const { text } = useStore(draft.store);
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const photos = useUploadQueue(`chat:${chatId}`, async (attempt) => {
    const media = await uploadMedia(attempt, { purpose: 'chat', chatId });
    await deliverMessage(chatId, { body: '', mediaId: media.id, clientId: attempt.id });
  });

  const max = SIZE_LIMITS.messageLength;
  const length = Array.from(text.trim()).length;
  const sendable = length > 0 && length <= max;
  const send = (): void => void (sendable && draft.send());

  return (
    <>
      <UploadList queue={photos} />
      <Row align="flex-end" gap="xs">
        <IconButton
          icon={ImagePlus}
          color="primary"
          label={t('message.attach')}
          onPress={() => setChoosingPhoto(true)}
        />
        <Column grow>
          <Field
            hideLabel
            {...messageInput(send)}
            label={t('message.label')}
            placeholder={t('message.label')}
            value={text}
            error={length > max ? t('message.tooLong', { max: formatNumber(max) }) : undefined}
            onChangeText={(typed) => draft.store.setState({ text: typed })}
          />
        </Column>
        <IconButton
          icon={SendHorizontal}
          color="onPrimary"
          fill="primary"
          label={t('message.send')}
          disabled={!sendable}
          onPress={send}
        />
      </Row>
      <PhotoMenu
        visible={choosingPhoto}
        onDismiss={() => setChoosingPhoto(false)}
        onPick={photos.add}
      />
    </>
  );
}
