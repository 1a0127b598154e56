import type { Store } from './store-types';

/** A browser has no store. A subscription bought on a phone counts here all the same. */
export function openStore(): Promise<Store | null> {
  return Promise.resolve(null);
}
