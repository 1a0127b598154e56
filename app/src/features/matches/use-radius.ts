import { clampRadius } from '@sticker-trade/core/plans/plans';
import { useEffect, useState } from 'react';
import { saveMe, useMe } from '@/features/accounts/use-me';

const PAUSE_MS = 300;

export interface Radius {
  /** Where the slider is. */
  shownKm: number;
  /** Where it last came to rest, which is what is searched. */
  km: number;
  maxKm: number;
  set: (km: number) => void;
}

/** The search radius. It is saved for alerts and the market; a failed save loses only that. */
export function useRadius(): Radius {
  const { plan, radiusKm: savedKm } = useMe();
  const maxKm = clampRadius(plan);
  const [dragged, setDragged] = useState<number>();
  const [rested, setRested] = useState<number>();

  useEffect(() => {
    if (dragged === undefined) return undefined;
    const timer = setTimeout(() => {
      setRested(dragged);
      // At the maximum, the radius follows the plan.
      saveMe({ radiusKm: dragged < maxKm ? dragged : null }).then(
        () => {
          setDragged((now) => (now === dragged ? undefined : now));
          setRested((now) => (now === dragged ? undefined : now));
        },
        () => undefined,
      );
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dragged, maxKm]);

  const km = clampRadius(plan, rested ?? savedKm);
  return { shownKm: clampRadius(plan, dragged ?? km), km, maxKm, set: setDragged };
}
