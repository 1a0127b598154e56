import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Session } from '@sticker-trade/core/accounts/sign-in';
import { accountStorage } from './storage';

/**
 * Small stores by key, saved on the device under one account. Each outlives its screen, and is read
 * afresh after the next sign-in.
 */
export function savedStates<State>(
  prefix: string,
  initial: State,
): (session: Session | null, key: string) => StoreApi<State> {
  const bySession = new WeakMap<Session, Map<string, StoreApi<State>>>();
  const signedOut = createStore(() => initial);
  return (session, key) => {
    if (!session) return signedOut;
    const stores = bySession.get(session) ?? new Map<string, StoreApi<State>>();
    const storage = createJSONStorage<State>(() => accountStorage(session.userId));
    const store =
      stores.get(key) ??
      createStore<State>()(persist(() => initial, { name: prefix + key, storage }));
    bySession.set(session, stores.set(key, store));
    return store;
  };
}
