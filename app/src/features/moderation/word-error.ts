import { failureMessage } from '@/i18n/failure-message';
import { refusalOf } from '@/platform/api';

/** What to show beside a name, price or comment whose save failed over a refused word. */
export function wordError(error: unknown): string | undefined {
  return refusalOf(error, 'refused-word') && failureMessage(error);
}
