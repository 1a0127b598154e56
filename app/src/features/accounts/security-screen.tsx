import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/online';
import { Screen } from '@/ui/screen';
import { OfflineState } from '@/ui/states';
import { DeviceList } from './device-list';
import { PasskeyList } from './passkey-list';
import { useMe } from './use-me';

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const online = useOnline();
  return (
    <Screen title={t('settings.security')} subtitle={useMe().email}>
      {online ? (
        <>
          <PasskeyList />
          <DeviceList />
        </>
      ) : (
        <OfflineState />
      )}
    </Screen>
  );
}
