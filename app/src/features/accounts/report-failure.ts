import { failureMessage } from '@/i18n/failure-message';
import { refusalOf } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';
import { refreshMe } from './use-me';
import { openPaywall } from './use-plan-gate';

/** The one way a failed action is told: the Paywall for a plan limit, and a toast for the rest. */
export function reportFailure(error: unknown): void {
  const planLimit = refusalOf(error, 'plan-limit');
  // This refusal shows that the saved profile is out of date.
  if (refusalOf(error, 'adult-required')) void refreshMe();
  if (planLimit) openPaywall(planLimit.limit);
  else toast(failureMessage(error));
}

/** Reports every failed mutation. One marked `inlineError` is left to its screen, plan limits aside. */
export function reportFailedMutations(): () => void {
  return queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const error: unknown = event.action.error;
    // Shown beside its field.
    if (refusalOf(error, 'refused-word')) return;
    if (!event.mutation.meta?.inlineError || refusalOf(error, 'plan-limit')) reportFailure(error);
  });
}
