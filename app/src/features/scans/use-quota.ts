import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMe, useMe } from '@/features/accounts/use-me';
import { usePlanGate } from '@/features/accounts/use-plan-gate';

interface Quota {
  text: string;
  /** Opens the Paywall when no scan is left. */
  mayScan: () => boolean;
}

export function useQuota(): Quota {
  const { t } = useTranslation('scan');
  const { plan, scansUsed } = useMe();
  const { pass } = usePlanGate();
  const max = PLAN_LIMITS.scansPerMonth[plan];
  const left = Math.max(0, max - scansUsed);
  return {
    text: max === Infinity ? t('unlimited') : t('left', { left, max }),
    mayScan: () => pass('scansPerMonth', scansUsed),
  };
}

/**
 * Opens the Paywall for someone who comes with no scan left and none under way. It asks the server
 * first, since a refund or a new month comes with no notice.
 */
export function usePaywallOnArrival(known: boolean, underWay: boolean): void {
  const { mayScan } = useQuota();
  const [fresh, setFresh] = useState(false);
  useEffect(() => void refreshMe().then(() => setFresh(true)), []);
  const greet = useEffectEvent(() => underWay || mayScan());
  useEffect(() => {
    if (fresh && known) greet();
  }, [fresh, known]);
}
