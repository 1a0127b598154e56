import { SECOND } from '@sticker-trade/core/limits/durations';
import { endSession } from '@/platform/session';
import { accountsApi } from './accounts-api';

const PATIENCE_MS = 4 * SECOND;

/** Leaving must work with no connection, so the token is dropped whether or not the server heard. */
export async function signOut(): Promise<void> {
  const told = accountsApi.auth['sign-out'].$post().catch(() => undefined);
  await Promise.race([told, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  await endSession({ byChoice: true });
}
