import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { signOut } from './sign-out';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('accounts');
  const leave = useMutation({ mutationFn: signOut });
  return <Button kind="outline" icon={LogOut} label={t('signOut.action')} loading={leave.isPending} onPress={() => leave.mutate()} />;
}
