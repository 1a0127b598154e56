import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallation } from '@/platform/installation';
import { toast } from '@/ui/toast';

/** Tells of a new version once. The Profile tab keeps offering it. */
export function UpdateNotice(): null {
  const { t } = useTranslation();
  const { update } = useInstallation();
  useEffect(() => {
    if (update) toast(t('updateReady'), { label: t('update'), onPress: update });
  }, [update, t]);
  return null;
}
