import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInventory } from '@/features/inventory/use-inventory';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { attempt, signOut } from './sign-out';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('accounts');
  const inventory = useInventory();
  const leave = useMutation({
    mutationFn: async () => {
      await attempt(inventory.flush());
      const count = inventory.unsynced();
      const question = {
        title: t('signOut.unsyncedTitle'),
        message: t('signOut.unsynced', { count }),
        confirmLabel: t('signOut.anyway'),
        danger: true,
      };
      if (count === 0 || (await confirm(question))) await signOut();
    },
  });
  return (
    <Button
      kind="outline"
      icon={LogOut}
      label={t('signOut.action')}
      loading={leave.isPending}
      onPress={() => leave.mutate()}
    />
  );
}
