import { File } from 'expo-file-system';
import type { LocalPhoto, UploadRequest } from './local-photo';

/** Sends the photo's raw bytes. Rejects only when no reply arrives. */
export async function sendPhoto(photo: LocalPhoto, request: UploadRequest): Promise<Response> {
  const { status, body } = await new File(photo.uri).upload(request.url, {
    httpMethod: request.method,
    headers: request.headers,
    signal: request.signal,
    // A background session waits for a signal in silence, where this one fails and offers Retry.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / totalBytes),
  });
  return new Response(body, { status });
}
