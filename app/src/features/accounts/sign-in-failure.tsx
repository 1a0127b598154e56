import { Refusal } from '@sticker-trade/core/errors/failures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspendedNotice } from '@/features/moderation/suspended-notice';
import { failureMessage } from '@/i18n/failure-message';
import { refusalOf } from '@/platform/api';
import { Banner } from '@/ui/banner';

/** The server's reason when it gave one, and "Can't sign in, retry" when it could not be reached. */
export function SignInFailure({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['accounts', 'common']);
  if (!error) return null;
  if (refusalOf(error, 'suspended')) return <SuspendedNotice />;
  if (error instanceof Refusal && !['internal', 'unavailable'].includes(error.failure.code)) {
    return <Banner tone="error" message={failureMessage(error)} />;
  }
  return (
    <Banner
      tone="error"
      message={t('signIn.unreachable')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
