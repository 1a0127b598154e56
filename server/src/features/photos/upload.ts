import type { Media, UploadTarget } from '@sticker-trade/core/photos/photo';
import type { Caller, Commit } from '../../platform/context';
import { spendRate } from '../../platform/rates';
import { lockUsers } from '../accounts/fragments';
import { memberOf } from '../chats/fragments';
import { encodePhoto } from './encode-photo';
import { toMedia } from './fragments';
import { draftOf, recordPhotos, withFiles } from './store';

/** The rate is spent before the image is decoded, so that refused files count against it too. */
export async function uploadPhoto(
  caller: Caller,
  commit: Commit<Media>,
  target: UploadTarget,
  bytes: Buffer,
): Promise<Media> {
  if (target.purpose === 'chat') await memberOf(caller, target.chatId);
  await spendRate(caller, 'uploads', caller.userId);
  const draft = draftOf(caller, target, await encodePhoto(bytes));
  return withFiles(caller, [draft], () =>
    commit(async (locked) => {
      await lockUsers(locked, [locked.userId]);
      await recordPhotos(locked, [draft]);
      return toMedia(draft.row);
    }),
  );
}
