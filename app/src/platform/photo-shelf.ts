import { Directory, File, Paths } from 'expo-file-system';
import type { ShelvedPhoto } from './local-photo';

// All that is known of a photo is in its file's name, so no index can disagree with the files.
const NAME = /^(?<id>.+)\.(?<width>\d+)x(?<height>\d+)\.jpg$/;

function folder(...names: string[]): Directory {
  return new Directory(Paths.document, 'uploads', ...names.map((n) => n.replace(/[^\w-]/g, '_')));
}

function fileOf(userId: string, queue: string, { id, photo }: ShelvedPhoto): File {
  return new File(folder(userId, queue), `${id}.${photo.width}x${photo.height}.jpg`);
}

/** Keeps a photo that waits to be sent, outside the cache that the system may empty. */
export async function shelve(userId: string, queue: string, item: ShelvedPhoto): Promise<void> {
  folder(userId, queue).create({ intermediates: true, idempotent: true });
  await new File(item.photo.uri).copy(fileOf(userId, queue, item));
}

export function listShelved(userId: string, queue: string): Promise<ShelvedPhoto[]> {
  const shelf = folder(userId, queue);
  return Promise.resolve(
    (shelf.exists ? shelf.list() : []).flatMap(({ name, uri }) => {
      const { id, width, height } = NAME.exec(name)?.groups ?? {};
      return id ? [{ id, photo: { uri, width: Number(width), height: Number(height) } }] : [];
    }),
  );
}

export function unshelve(userId: string, queue: string, item: ShelvedPhoto): Promise<void> {
  const file = fileOf(userId, queue, item);
  if (file.exists) file.delete();
  return Promise.resolve();
}

export function emptyShelf(userId: string): Promise<void> {
  const shelf = folder(userId);
  if (shelf.exists) shelf.delete();
  return Promise.resolve();
}
