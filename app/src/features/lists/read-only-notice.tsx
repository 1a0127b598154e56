import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <Banner
      tone="gold"
      message={t('readOnly.message')}
      action={{ label: t('readOnly.action'), onPress: () => router.push('/albums') }}
    />
  );
}
