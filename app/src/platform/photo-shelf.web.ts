import type { Size } from '@sticker-trade/core/photos/photo';
import { createStore, del, promisifyRequest, set } from 'idb-keyval';
import type { ShelvedPhoto } from './local-photo';

interface Stored extends Size {
  id: string;
  /** Bytes, since Safari's private windows refuse to store a Blob. */
  jpeg: ArrayBuffer;
}

const store = createStore('uploads', 'photos');

/** Every key that starts with these parts. An array sorts after any string. */
function under(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

export async function shelve(userId: string, queue: string, item: ShelvedPhoto): Promise<void> {
  const { uri, width, height } = item.photo;
  const stored: Stored = {
    id: item.id,
    width,
    height,
    jpeg: await (await fetch(uri)).arrayBuffer(),
  };
  await set([userId, queue, item.id], stored, store);
}

export async function listShelved(userId: string, queue: string): Promise<ShelvedPhoto[]> {
  const rows = await store('readonly', (photos) =>
    promisifyRequest<Stored[]>(photos.getAll(under(userId, queue))),
  );
  return rows.map(({ id, jpeg, ...size }) => ({
    id,
    photo: { ...size, uri: URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' })) },
  }));
}

export function unshelve(userId: string, queue: string, item: ShelvedPhoto): Promise<void> {
  return del([userId, queue, item.id], store);
}

export function emptyShelf(userId: string): Promise<void> {
  return store('readwrite', (photos) => promisifyRequest(photos.delete(under(userId))));
}
