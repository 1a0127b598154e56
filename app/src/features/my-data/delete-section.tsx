import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMe } from '@/features/accounts/use-me';
import { useEntitlement } from '@/features/billing/use-billing';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { deleteAccount } from './delete-account';

/** The stores go on charging for an account that is gone. */
function SubscriptionWarning(): ReactElement | null {
  const { t } = useTranslation(['myData', 'billing']);
  const { renews, managementUrl } = useEntitlement().data ?? {};
  if (!renews) return null;
  const manage = managementUrl
    ? { label: t('billing:active.manage'), onPress: () => void Linking.openURL(managementUrl) }
    : undefined;
  return <Banner tone="error" message={t('delete.subscription')} action={manage} />;
}

export function DeleteSection({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation('myData');
  const { email } = useMe();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast(t('delete.done')),
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('delete.question'),
      message: t('delete.warning', { email }),
      confirmLabel: t('delete.confirm'),
      cancelLabel: t('delete.keep'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Section title={t('delete.title')}>
      <Card>
        <Text>{t('delete.removed')}</Text>
        <Text variant="small" color="quiet">
          {t('delete.kept')}
        </Text>
        <SubscriptionWarning />
        <Button
          kind="dangerText"
          icon={Trash}
          label={t('delete.action')}
          disabled={disabled}
          loading={deletion.isPending}
          onPress={() => void ask()}
        />
      </Card>
    </Section>
  );
}
