import type { LocalPhoto, UploadRequest } from './local-photo';

/** XMLHttpRequest, because `fetch` tells nothing of an upload's progress. */
export async function sendPhoto(photo: LocalPhoto, request: UploadRequest): Promise<Response> {
  const jpeg = await (await fetch(photo.uri, { signal: request.signal })).blob();
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded }) => request.onProgress(loaded / jpeg.size);
    xhr.onloadend = () => {
      if (xhr.status === 0) reject(new TypeError('The upload did not arrive'));
      else resolve(new Response(xhr.responseText, { status: xhr.status }));
    };
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(jpeg);
  });
}
