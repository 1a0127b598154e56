import { scanFromURLAsync } from 'expo-camera';

/** The text of the QR code in a picture, if it has one. */
export async function readQr(uri: string): Promise<string | undefined> {
  const [code] = await scanFromURLAsync(uri, ['qr']);
  return code?.raw ?? code?.data;
}
