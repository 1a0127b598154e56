import { eq, sql, sum, type SQL } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import type { UploadTarget } from '@sticker-trade/core/photos/photo';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf, only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import type { EncodedPhoto } from './encode-photo';
import { keptFiles, type StoredPhoto } from './fragments';
import { isBackupRunning } from '../backups/fragments';
import { media } from './schema';

// A file is written before its row and removed after it, so a row always has its file. Whatever
// dies in between, a job that was queued first removes the file that has no row.

export interface Draft {
  row: StoredPhoto;
  jpeg: Buffer;
}

const REMOVE_FILES = defineJob<{ paths: string[] }>('remove-photo-files');

async function removeUnrecorded(scope: Scope, { paths }: { paths: string[] }): Promise<void> {
  if (await isBackupRunning(scope)) {
    return enqueue(scope, REMOVE_FILES, { paths }, { runAt: after(scope.now, MINUTE) });
  }
  const rows = await scope.db
    .select()
    .from(keptFiles)
    .where(sql`${keptFiles.path} = any(${arrayOf('text', paths)})`);
  const recorded = new Set(rows.map(({ path }) => path));
  for (const path of paths) if (!recorded.has(path)) await scope.files.remove(path);
}

export const removePhotoFiles: Handler = handle(REMOVE_FILES, removeUnrecorded);

export function draftOf(
  { userId, now }: Caller,
  target: UploadTarget | { purpose: 'scan' },
  { jpeg, width, height }: EncodedPhoto,
): Draft {
  const id = newId();
  const { purpose } = target;
  const chatId = purpose === 'chat' ? target.chatId : null;
  const folder = chatId === null ? `${purpose}s/${userId}` : `chat/${chatId}`;
  const file = { path: `${folder}/${id}.jpg`, bytes: jpeg.length, width, height };
  return { jpeg, row: { id, ownerId: userId, purpose, chatId, ...file, createdAt: now } };
}

/**
 * Writes the files, outside any transaction, and then runs `work`. The files that it did not
 * commit with `recordPhotos` are removed again.
 */
export async function withFiles<Result>(
  scope: Scope,
  drafts: readonly Draft[],
  work: () => Promise<Result>,
): Promise<Result> {
  if (drafts.length === 0) return work();
  const paths = drafts.map(({ row }) => row.path);
  await enqueue(scope, REMOVE_FILES, { paths }, { runAt: after(scope.now, HOUR) });
  try {
    await Promise.all(drafts.map(({ row, jpeg }) => scope.files.put(row.path, jpeg)));
    return await work();
  } finally {
    // The job will try again, so a failure here must not hide the work's own outcome.
    await removeUnrecorded(scope, { paths }).catch(() => undefined);
  }
}

/** Expects the caller to be locked, which is what makes their total exact. */
export async function recordPhotos(caller: Caller, drafts: readonly Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  await caller.db.insert(media).values(drafts.map(({ row }) => row));
  const { total } = only(
    await caller.db
      .select({ total: sum(media.bytes).mapWith(Number) })
      .from(media)
      .where(eq(media.ownerId, caller.userId)),
  );
  const max = SIZE_LIMITS.photoBytesPerPerson;
  if (total > max) refuse({ code: 'too-large', limit: 'photoBytesPerPerson', max });
}

/** The photos are unreadable once this commits, and their files go right after. */
export async function deletePhotos(scope: Scope, which: SQL): Promise<void> {
  const gone = await scope.db.delete(media).where(which).returning({ path: media.path });
  await releaseFiles(
    scope,
    gone.map(({ path }) => path),
  );
}

/** Once this commits, those of the files that nothing else keeps are removed. */
export async function releaseFiles(scope: Scope, paths: string[]): Promise<void> {
  if (paths.length > 0) await enqueue(scope, REMOVE_FILES, { paths });
}
