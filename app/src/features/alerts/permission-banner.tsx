import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openNotificationSettings } from '@/platform/notifications';
import { Banner } from '@/ui/banner';
import { askPermission, usePermission } from './use-permission';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const permission = usePermission();
  if (permission === undefined || permission === 'granted') return null;
  const message = t(`permission.${permission}`);
  if (permission === 'undetermined') {
    const allow = { label: t('permission.allow'), onPress: () => void askPermission() };
    return <Banner icon={BellRing} message={message} action={allow} />;
  }
  const open = openNotificationSettings;
  const action = open
    ? { label: t('permission.openSettings'), onPress: () => void open() }
    : undefined;
  return <Banner tone="spare" icon={BellOff} message={message} action={action} />;
}
