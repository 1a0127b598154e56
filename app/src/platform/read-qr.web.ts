import { decodeQr } from './decode-qr.web';

export async function readQr(uri: string): Promise<string | undefined> {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  return decodeQr(picture, picture, 'thorough').finally(() => picture.close());
}
