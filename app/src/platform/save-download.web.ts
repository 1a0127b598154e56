import { saveBlob } from './save-blob.web';

export async function saveDownload(
  reply: Pick<Response, 'body' | 'blob'>,
  name: string,
): Promise<void> {
  saveBlob(name, await reply.blob());
}

/** A browser keeps no copy but the one that the person saved. */
export function forgetDownload(): void {}
