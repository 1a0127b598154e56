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

/** Gives copies in the cache, so that a screen can go on showing a photo that has left the shelf. */
export async function listShelved(userId: string, queue: string): Promise<ShelvedPhoto[]> {
  const shelf = folder(userId, queue);
  const items: ShelvedPhoto[] = [];
  for (const file of shelf.exists ? shelf.list() : []) {
    const { id, width, height } = NAME.exec(file.name)?.groups ?? {};
    if (!id) continue;
    const copy = new File(Paths.cache, file.name);
    await file.copy(copy, { overwrite: true });
    items.push({ id, photo: { uri: copy.uri, width: Number(width), height: Number(height) } });
  }
  return items;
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
