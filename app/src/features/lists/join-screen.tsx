import type { SharedList } from '@sticker-trade/core/lists/share-link';
import { router, useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useStartChat } from '@/features/chats/use-start-chat';
import { useAlbumPreferences } from '@/features/inventory/album-preferences';
import { useAlbumChange } from '@/features/inventory/use-album-change';
import { Button } from '@/ui/button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useSharedList } from './lists-api';
import { useVisitorList } from './visitor-list';

function Join({ token, shared }: { token: string; shared: SharedList }): ReactElement {
  const { t } = useTranslation('lists');
  const hasList = useVisitorList(({ list }) => list !== undefined);
  const startAlbum = useAlbumChange();
  const startChat = useStartChat();
  const chat = t('shared.chat', { name: shared.displayName });
  const fill = (): void =>
    startAlbum.mutate(
      { kind: 'start', catalogId: shared.catalogId },
      {
        onSuccess: ({ id }) => {
          useAlbumPreferences.setState({ albumId: id });
          router.push({ pathname: '/lists/import', params: { token } });
        },
      },
    );
  return (
    <Screen
      title={t('join.title')}
      footer={
        <>
          <Button
            kind={hasList ? 'primary' : 'outline'}
            label={t(hasList ? 'join.fill' : 'import.title')}
            loading={startAlbum.isPending}
            onPress={fill}
          />
          <Button
            kind={hasList ? 'outline' : 'primary'}
            label={chat}
            loading={startChat.isPending}
            onPress={() => startChat.mutate({ userId: shared.userId, shareToken: token })}
          />
        </>
      }
    >
      <EmptyState
        icon={Handshake}
        title={t('join.heading', { name: shared.displayName })}
        message={t('join.message')}
      />
    </Screen>
  );
}

/** Where a share link's visitor lands once signed in. */
export function JoinScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const shared = useSharedList(token);
  return (
    <AdultGate title={t('join.title')}>
      {shared.data ? (
        <Join token={token} shared={shared.data} />
      ) : (
        <Screen title={t('join.title')}>
          <QueryView query={shared}>{() => null}</QueryView>
        </Screen>
      )}
    </AdultGate>
  );
}
