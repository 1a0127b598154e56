import { THEMES } from '@sticker-trade/core/accounts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/platform/preferences';
import { Section } from '@/ui/card';
import { Segmented } from '@/ui/segmented';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('accounts');
  const preferences = usePreferences();
  return (
    <>
      <Section title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          value={preferences.theme}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          onChange={(theme) => usePreferences.setState({ theme, themeChosenHere: true })}
        />
      </Section>
      <Section title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          value={preferences.language}
          options={[
            { value: 'system', label: t('settings.deviceLanguage') },
            { value: 'es', label: 'Español' },
            { value: 'en', label: 'English' },
          ]}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </Section>
    </>
  );
}
