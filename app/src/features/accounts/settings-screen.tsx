import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '@/features/alerts/alert-settings';
import { TapSettings } from '@/features/inventory/tap-settings';
import { LegalLinks } from '@/features/legal/legal-links';
import { OfflineBanner } from '@/ui/banner';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { AppearanceSettings } from './appearance-settings';
import { ProfileSettings } from './profile-settings';
import { SignOutButton } from './sign-out-button';
import { useMe } from './use-me';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { email } = useMe();
  return (
    <Screen title={t('settings.title')}>
      <OfflineBanner />
      <ProfileSettings />
      <AppearanceSettings />
      <AlertSettings />
      <TapSettings />
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            icon={KeyRound}
            title={t('settings.security')}
            subtitle={email}
            onPress={() => router.push('/security')}
          />
          <ListRow
            icon={Ban}
            title={t('settings.blocked')}
            onPress={() => router.push('/blocked')}
          />
          <ListRow
            icon={FolderLock}
            title={t('settings.myData')}
            subtitle={t('settings.myDataHint')}
            onPress={() => router.push('/my-data')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
