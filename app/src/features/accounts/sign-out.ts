import { SECOND } from '@sticker-trade/core/limits/durations';
import { endSession } from '@/platform/session';
import { accountsApi } from './accounts-api';

const PATIENCE_MS = 4 * SECOND;

/** Waits a little for work that leaving must not depend on, and goes on however it ends. */
export function attempt(work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void Promise.allSettled([work]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Works with no connection too: the token is dropped whether or not the server heard. */
export async function signOut(): Promise<void> {
  await attempt(accountsApi.auth['sign-out'].$post());
  await endSession({ byChoice: true });
}
