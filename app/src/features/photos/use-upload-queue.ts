import { Refusal } from '@sticker-trade/core/errors/failures';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportFailure } from '@/features/accounts/report-failure';
import { useMe } from '@/features/accounts/use-me';
import { refusalOf } from '@/platform/api';
import { newId } from '@/platform/ids';
import type { LocalPhoto, ShelvedPhoto } from '@/platform/local-photo';
import { listShelved, shelve, unshelve } from '@/platform/photo-shelf';
import type { Attempt } from './upload-photo';

export interface Upload extends ShelvedPhoto {
  /** The share sent so far, or null while it waits for Retry. */
  progress: number | null;
  /** Why the last try failed. One that was kept across a restart has none. */
  error?: unknown;
  refusals: number;
}

export interface UploadQueue {
  uploads: readonly Upload[];
  add: (photo: LocalPhoto) => void;
  retry: (upload: Upload) => void;
  discard: (upload: Upload) => void;
}

const NONE: readonly Upload[] = [];

/** By account and queue. It lives outside the screens, so leaving one never stops an upload. */
export const useUploads = create<Record<string, readonly Upload[]>>(() => ({}));

function change(key: string, edit: (uploads: readonly Upload[]) => readonly Upload[]): void {
  useUploads.setState((queues) => ({ [key]: edit(queues[key] ?? NONE) }));
}

async function restore(key: string, userId: string, name: string): Promise<void> {
  if (key in useUploads.getState()) return;
  change(key, () => NONE);
  const kept = (await listShelved(userId, name)).sort((a, b) => a.id.localeCompare(b.id));
  change(key, (uploads) => [
    ...kept
      .filter(({ id }) => !uploads.some((upload) => upload.id === id))
      .map((item) => ({ ...item, progress: null, refusals: 0 })),
    ...uploads,
  ]);
}

/**
 * Photos on their way to one place. Each is saved on the device before it is sent, and stays there,
 * across restarts, until `deliver` succeeds or the person discards it.
 */
export function useUploadQueue(
  name: string,
  deliver: (attempt: Attempt) => Promise<unknown>,
): UploadQueue {
  const userId = useMe().id;
  const key = `${userId}/${name}`;
  useEffect(() => void restore(key, userId, name).catch(console.warn), [key, userId, name]);

  function discard(upload: Upload): void {
    change(key, (uploads) => uploads.filter(({ id }) => id !== upload.id));
    unshelve(userId, name, upload).catch(console.warn);
  }

  async function run(upload: Upload): Promise<void> {
    const update = (fields: Partial<Upload>): void =>
      change(key, (uploads) => uploads.map((u) => (u.id === upload.id ? { ...u, ...fields } : u)));
    update({ progress: 0, error: undefined });
    try {
      await deliver({
        id: `${upload.id}.${upload.refusals}`,
        photoId: upload.id,
        photo: upload.photo,
        onProgress: (progress) => update({ progress }),
      });
      discard(upload);
    } catch (error) {
      const refused = error instanceof Refusal;
      update({ progress: null, error, refusals: upload.refusals + Number(refused) });
      if (refusalOf(error, 'plan-limit')) reportFailure(error);
    }
  }

  return {
    uploads: useUploads((queues) => queues[key] ?? NONE),
    add(photo) {
      const upload = { id: `${Date.now()}-${newId()}`, photo, progress: 0, refusals: 0 };
      change(key, (uploads) => [...uploads, upload]);
      // A device with no room left can still send it.
      void shelve(userId, name, upload)
        .catch(console.warn)
        .then(() => run(upload));
    },
    retry: (upload) => void run(upload),
    discard,
  };
}
