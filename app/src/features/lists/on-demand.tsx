import { lazy, Suspense, type ComponentType } from 'react';
import { LoadingState } from '@/ui/states';
import type * as screens from './screens';

/**
 * The web build moves whatever two routes share into the first screen's script. These routes load
 * one module instead, which keeps the list reader and its libraries out of it.
 */
export function onDemand(name: keyof typeof screens): ComponentType {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function OnDemand() {
    return (
      <Suspense fallback={<LoadingState />}>
        <Screen />
      </Suspense>
    );
  };
}
