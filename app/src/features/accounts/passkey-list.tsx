import { Refusal } from '@sticker-trade/core/errors/failures';
import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '@/i18n/failure-message';
import { formatDate } from '@/i18n/format';
import { json, NetworkFailure } from '@/platform/api';
import { createPasskey, passkeysWork } from '@/platform/passkeys';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup, Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { accountsApi } from './accounts-api';

const api = accountsApi.me.passkeys;

export function PasskeyList(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const list = useQuery({ queryKey: ['passkeys'], queryFn: () => json(api.$get()) });
  const add = useMutation({
    mutationFn: async () => {
      const attestation = await createPasskey(await json(api.options.$post()));
      if (!attestation) return;
      await api.$post({ json: attestation });
      await list.refetch();
      toast(t('passkeys.added'));
    },
    meta: { inlineError: true },
  });
  const remove = useMutation({
    mutationFn: async (id: string) => {
      const question = { title: t('passkeys.removeTitle'), message: t('passkeys.removeMessage') };
      if (!(await confirm({ ...question, confirmLabel: t('common:remove'), danger: true }))) return;
      await api[':id'].$delete({ param: { id } });
      await list.refetch();
    },
  });
  const fromServer = add.error instanceof Refusal || add.error instanceof NetworkFailure;

  return (
    <Section title={t('passkeys.title')}>
      <Text variant="small" color="quiet">
        {t('passkeys.hint')}
      </Text>
      <QueryView query={list}>
        {({ passkeys }) =>
          passkeys.length > 0 && (
            <RowGroup>
              {passkeys.map(({ id, device, createdAt }) => {
                const name = device || t('devices.unknown');
                return (
                  <ListRow
                    key={id}
                    icon={KeyRound}
                    title={name}
                    subtitle={t('passkeys.addedOn', { date: formatDate(createdAt) })}
                    right={
                      <IconButton
                        icon={Trash}
                        color="error"
                        label={t('passkeys.remove', { name })}
                        onPress={() => remove.mutate(id)}
                      />
                    }
                  />
                );
              })}
            </RowGroup>
          )
        }
      </QueryView>
      {add.error && (
        <Banner
          tone="error"
          message={fromServer ? failureMessage(add.error) : t('passkeys.failed')}
        />
      )}
      {passkeysWork() ? (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('passkeys.add')}
          loading={add.isPending}
          onPress={() => add.mutate()}
        />
      ) : (
        <Banner tone="neutral" message={t('passkeys.unsupported')} />
      )}
    </Section>
  );
}
