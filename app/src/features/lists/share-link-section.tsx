import { useMutation, useQuery } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { json } from '@/platform/api';
import { useOnline } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { SERVER_ADDRESS } from '@/platform/server-address';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { listsApi } from './lists-api';
import { sendText } from './send-text';

export function ShareLinkSection({ albumId }: { albumId: string }): ReactElement {
  const { t } = useTranslation('lists');
  const { adult } = useMe();
  const online = useOnline();
  const route = listsApi.albums[':id']['share-link'];
  const request = { param: { id: albumId } };
  const queryKey = ['share-link', albumId];
  const link = useQuery({
    queryKey,
    queryFn: () => json(route.$get(request)),
    meta: { keepOffline: true },
  });
  const change = useMutation({
    mutationFn: (wanted: boolean) => json(wanted ? route.$post(request) : route.$delete(request)),
    onSuccess: (changed) => queryClient.setQueryData(queryKey, changed),
  });
  const revoke = async (): Promise<void> => {
    const question = {
      title: t('link.revokeTitle'),
      message: t('link.revokeMessage'),
      confirmLabel: t('link.revoke'),
      danger: true,
    };
    if (await confirm(question)) change.mutate(false);
  };
  const address = link.data?.token && `${SERVER_ADDRESS}/s/${link.data.token}`;

  return (
    <Section title={t('link.title')}>
      <Card>
        <Text variant="small" color="quiet">
          {t('link.about')}
        </Text>
        {adult ? <OfflineBanner /> : <Banner tone="neutral" message={t('link.adultsOnly')} />}
        {address ? (
          <>
            <Text variant="strong" selectable>
              {address}
            </Text>
            <Button
              kind="secondary"
              icon={Link}
              label={t('link.send')}
              disabled={!adult}
              onPress={() => void sendText(address)}
            />
            <Button
              kind="dangerText"
              label={t('link.revoke')}
              disabled={!online}
              loading={change.isPending}
              onPress={() => void revoke()}
            />
          </>
        ) : (
          <Button
            kind="secondary"
            icon={Link}
            label={t('link.create')}
            disabled={!adult || !online}
            loading={change.isPending || link.isLoading}
            onPress={() => change.mutate(true)}
          />
        )}
      </Card>
    </Section>
  );
}
