import type { Session } from '@sticker-trade/core/accounts/sign-in';
import { EXPORT_FILE } from '@sticker-trade/core/my-data/export-file';
import { forgetPhotos } from '@/features/photos/forget-photos';
import { NetworkFailure } from '@/platform/api';
import { newId } from '@/platform/ids';
import { forgetDownload } from '@/platform/save-download';
import { currentSession, endSession } from '@/platform/session';
import { accountStorage } from '@/platform/storage';
import { myDataApi } from './my-data-api';

/**
 * The answer may be lost, or another request's 401 may end the session before it arrives. Under the
 * same token and key, the server still tells whether it was done.
 */
async function deleteOnServer(session: Session): Promise<void> {
  const headers = { Authorization: `Bearer ${session.token}`, 'Idempotency-Key': newId() };
  const ask = (): Promise<unknown> => myDataApi.me.$delete(undefined, { headers });
  await ask().catch((error: unknown) => {
    const nobodyElseSignedIn = (currentSession() ?? session) === session;
    if (error instanceof NetworkFailure && nobodyElseSignedIn) return ask();
    throw error;
  });
}

/** The device forgets the account only once the server has. Other accounts' saved work stays. */
export async function deleteAccount(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  await deleteOnServer(session);
  await endSession({ byChoice: true });
  await Promise.all([accountStorage(session.userId).clear(), forgetPhotos(session.userId)]);
  forgetDownload(EXPORT_FILE.name);
}
