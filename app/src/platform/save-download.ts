import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Streams a reply into the cache, and hands the file to the share sheet. */
export async function saveDownload(
  reply: Pick<Response, 'body' | 'blob'>,
  name: string,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await reply.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
}

/** The copy stays until then, since Android's share sheet closes before the other app has read it. */
export function forgetDownload(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
