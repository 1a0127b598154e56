import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLegalPage } from '@/features/legal/open-page';
import { Banner } from '@/ui/banner';

export function SuspendedNotice(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <Banner
      tone="error"
      message={t('suspended.message')}
      action={{
        label: t('suspended.appeal'),
        onPress: () => openLegalPage('terms', '#suspension'),
      }}
    />
  );
}
