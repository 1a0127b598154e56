import { gunzipSync, gzipSync } from 'fflate';

/** No QR code holds more characters than this. */
const LONGEST_BLOCK = 4296;

/** Gzip in base64. The same bytes always give the same text. */
export function packBlock(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...gzipSync(bytes, { level: 9, mtime: 0 })));
}

/** The block's bytes, or nothing when it is damaged or holds more than `maxBytes`. */
export function unpackBlock(block: string, maxBytes: number): Uint8Array | undefined {
  if (block.length > LONGEST_BLOCK) return undefined;
  try {
    const packed = Uint8Array.from(atob(block), (character) => character.charCodeAt(0));
    const size = new DataView(packed.buffer).getUint32(packed.length - 4, true);
    if (size > maxBytes) return undefined;
    // Given a buffer, fflate never grows it. One byte to spare shows a size that lied.
    const bytes = gunzipSync(packed, { out: new Uint8Array(size + 1) });
    return bytes.length === size ? bytes : undefined;
  } catch {
    return undefined;
  }
}
