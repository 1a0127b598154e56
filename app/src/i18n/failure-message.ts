import { Refusal, type Failure } from '@sticker-trade/core/errors/failures';
import { NetworkFailure } from '@/platform/api';
import { formatNumber } from './format';
import { i18n } from './i18n';

const KB = 1024;

function sizeText({ limit, max }: Failure<'too-large'>): string {
  if (!limit.includes('Bytes')) return formatNumber(max);
  return max < KB * KB ? `${formatNumber(max / KB)} KB` : `${formatNumber(max / KB / KB)} MB`;
}

/** What to tell a person about any error. A failure's data fills its text's `{{fields}}`. */
export function failureMessage(error: unknown): string {
  if (error instanceof NetworkFailure) return i18n.t('offline');
  const unexpected = i18n.t('failures:internal');
  if (!(error instanceof Refusal)) return unexpected;

  const { failure } = error;
  if (failure.code === 'unauthenticated' && failure.suspended) return i18n.t('failures:suspended');
  if (failure.code === 'too-large') return i18n.t('failures:too-large', { max: sizeText(failure) });
  if (failure.code === 'rate-limit') {
    return i18n.t('failures:rate-limit', { minutes: Math.ceil(failure.retryAfterSeconds / 60) });
  }
  // A newer server may send a code that this version has no text for.
  return i18n.t(`failures:${failure.code}`, { defaultValue: unexpected, replace: failure });
}
