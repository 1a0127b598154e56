import { useMutation, useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/i18n/format';
import { json } from '@/platform/api';
import { RowGroup, Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { accountsApi } from './accounts-api';

const api = accountsApi.me.devices;

export function DeviceList(): ReactElement {
  const { t } = useTranslation('accounts');
  const list = useQuery({ queryKey: ['devices'], queryFn: () => json(api.$get()) });
  const end = useMutation({
    mutationFn: async ({ id, name }: { id: string; name: string }) => {
      const question = {
        title: t('devices.signOut', { name }),
        message: t('devices.signOutMessage'),
      };
      if (!(await confirm({ ...question, confirmLabel: t('signOut.action'), danger: true })))
        return;
      await api[':id'].$delete({ param: { id } });
      await list.refetch();
    },
  });

  return (
    <Section title={t('devices.title')}>
      <QueryView query={list}>
        {({ devices }) => (
          <RowGroup>
            {devices.map(({ id, device, current, lastUsedAt }) => {
              const name = device || t('devices.unknown');
              return (
                <ListRow
                  key={id}
                  icon={Smartphone}
                  title={name}
                  subtitle={
                    current
                      ? t('devices.current')
                      : t('devices.lastUsed', { date: formatDate(lastUsedAt) })
                  }
                  right={
                    !current && (
                      <IconButton
                        icon={LogOut}
                        color="error"
                        label={t('devices.signOut', { name })}
                        onPress={() => end.mutate({ id, name })}
                      />
                    )
                  }
                />
              );
            })}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
