import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import type { Listing, NewListing } from '@sticker-trade/core/marketplace/listing';
import type { Media } from '@sticker-trade/core/photos/photo';
import { stickerId } from './albums';
import type { Client } from './client';

/** A small JPEG of one colour. */
export function plainPhoto(background = 'green'): Promise<Buffer> {
  return sharp({ create: { width: 60, height: 80, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A tiny PNG whose header claims another size. */
export async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await sharp(await plainPhoto())
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** Uploads a photo for a listing or, given a chat, for a message. */
export async function upload(person: Client, chatId?: string): Promise<Media> {
  const target = chatId === undefined ? 'listing' : `chat&chatId=${chatId}`;
  return (await person.ok.post(`/media?purpose=${target}`, await plainPhoto())) as Media;
}

/** The path of a photo's `url`, as a test client takes it. */
export function pathOf(url: string): string {
  return url.replace('/api', '');
}

/** Lists one of a PRO person's spares. */
export async function publish(
  seller: Client,
  number: string,
  terms: Partial<NewListing> = {},
): Promise<Listing> {
  const mediaId = terms.mediaId ?? (await upload(seller)).id;
  const listing = { stickerId: stickerId(number), priceText: '25', currency: 'MXN', ...terms };
  return (await seller.ok.post('/listings', { ...listing, mediaId })) as Listing;
}
