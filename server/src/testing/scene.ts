import { eq } from 'drizzle-orm';
import { after, HOUR } from '@sticker-trade/core/limits/durations';
import type { Reading } from '@sticker-trade/core/scan/reading';
import type { Scan } from '@sticker-trade/core/scan/scan';
import { signIns } from '../features/accounts/schema';
import { readScanPhoto } from '../flows/read-scan-photo';
import { scopeOf } from '../platform/context';
import { only } from '../platform/db/database';
import { transact } from '../platform/db/transact';
import { stickerId } from './albums';
import { createClient } from './client';
import { addPasskey } from './people';
import { plainPhoto, publish, upload } from './photos';
import type { TestServer } from './test-server';
import { agree, openChat, propose, signUpTrader, trade, type Trader } from './trades';
import { newTown } from './zones';

/** What the people of a scene typed. Each is unlike anything else, so that a search can find it. */
export const TYPED = {
  ownerName: 'Olivia Owner',
  partnerName: 'Pablo Partner',
  ownerMessage: '<b>See you at the kiosk</b>',
  partnerMessage: 'I will bring the foils',
  ownerComment: 'Pablo was punctual',
  partnerComment: 'Olivia was generous',
  price: '25 or best offer',
  reportNote: 'He asked for money first',
} as const;

/** A photo of the back of MEX 9. */
export const READING: Reading = {
  results: [
    {
      stickerId: stickerId('MEX 9'),
      confidence: 0.9,
      copies: [
        {
          outline: [
            { x: 0, y: 0 },
            { x: 1, y: 0 },
            { x: 1, y: 1 },
            { x: 0, y: 1 },
          ],
          rotation: 0,
          face: 'back',
          placement: 'loose',
        },
      ],
    },
  ],
  emptySlots: [],
};

/** An owner who has used every feature, their partner in one chat, and a neighbour. All are PRO. */
export interface Scene {
  owner: Trader;
  partner: Trader;
  stranger: Trader;
  /** The id of one thing of each kind, by a short name. */
  ids: Record<string, string>;
}

async function idOf(reply: Promise<{ id: string }>): Promise<string> {
  return (await reply).id;
}

/** With a recogniser that answers as told, since the real one takes seconds to start. */
async function scanBy(server: TestServer, owner: Trader): Promise<Scan> {
  const caller = scopeOf({ ...server.context, userId: owner.id, signInId: '' });
  const id = await idOf(owner.ok.post('/scan', { albumId: owner.album.id }));
  const recognizer = { recognize: () => Promise.resolve(READING), close: () => Promise.resolve() };
  const photo = { id, bytes: await plainPhoto() };
  return readScanPhoto(caller, (work) => transact(caller, work), recognizer, photo);
}

async function belongings(server: TestServer, owner: Trader): Promise<Scene['ids']> {
  const { db } = server.context;
  const passkey = await addPasskey(server, owner);
  await owner.ok.put('/push/device', { channel: 'expo', token: `ExpoPushToken[${passkey}]` });
  const choices = [{ stickerId: stickerId('MEX 9'), as: 'owned' }];
  await owner.ok.post(`/scan/${await idOf(scanBy(server, owner))}/confirm`, { choices });
  const scan = await scanBy(server, owner);
  const listingPhoto = await idOf(upload(owner));
  const link = (await owner.ok.post(`/albums/${owner.album.id}/share-link`)) as { token: string };
  return {
    album: owner.album.id,
    passkey,
    device: only(await db.select().from(signIns).where(eq(signIns.userId, owner.id))).id,
    scan: scan.id,
    scanPhoto: scan.photo?.id ?? '',
    newScan: await idOf(owner.ok.post('/scan', { albumId: owner.album.id })),
    shareToken: link.token,
    listingPhoto,
    unusedPhoto: await idOf(upload(owner)),
    listing: await idOf(publish(owner, 'MEX 3', { mediaId: listingPhoto, priceText: TYPED.price })),
  };
}

async function dealings(server: TestServer, owner: Trader, partner: Trader): Promise<Scene['ids']> {
  const chat = await openChat(owner, partner);
  const say = (person: Trader, body: string, mediaId: string): Promise<string> =>
    idOf(person.ok.post(`/chats/${chat}/messages`, { body, mediaId }));
  const chatPhoto = await idOf(upload(owner, chat));
  const partnerPhoto = await idOf(upload(partner, chat));
  const message = await say(owner, TYPED.ownerMessage, chatPhoto);
  await say(partner, TYPED.partnerMessage, partnerPhoto);

  const swap = { give: ['MEX 2'], receive: ['MEX 5'] };
  const rated = await idOf(trade(owner, partner, swap));
  await owner.ok.post(`/offers/${rated}/rating`, { stars: 4, comment: TYPED.ownerComment });
  await partner.ok.post(`/offers/${rated}/rating`, { stars: 5, comment: TYPED.partnerComment });
  const completed = await idOf(trade(owner, partner, swap));
  const accepted = await idOf(agree(owner, partner, swap));
  const reserved = await idOf(agree(owner, partner, { give: ['MEX 4'] }));
  await owner.ok.post(`/offers/${reserved}/reserve`, { meetAt: after(server.clock.now(), HOUR) });
  const proposed = await idOf(propose(partner, owner, { give: ['MEX 6'] }));
  return { chat, chatPhoto, partnerPhoto, message, rated, completed, accepted, reserved, proposed };
}

export async function setScene(server: TestServer): Promise<Scene> {
  const town = newTown(server);
  async function join(displayName: string, km: number, spares: string[]): Promise<Trader> {
    const copies = Object.fromEntries(spares.map((number) => [number, 9]));
    const profile = { displayName, zoneId: await town(km), pro: true, copies };
    const person = await signUpTrader(server, profile);
    return { ...person, ...createClient(server.url, person.token, { keyed: true }) };
  }
  const owner = await join(TYPED.ownerName, 0.37, ['MEX 2', 'MEX 3', 'MEX 4']);
  const partner = await join(TYPED.partnerName, 1.41, ['MEX 5', 'MEX 6']);
  const stranger = await join('Sara Stranger', 2.23, ['MEX 7']);

  const owned = await belongings(server, owner);
  const shared = await dealings(server, owner, partner);
  await partner.ok.post('/chats', { userId: owner.id, listingId: owned.listing });
  const people = { owner: owner.id, partner: partner.id, stranger: stranger.id };
  const catalog = { catalog: 'national-teams', sticker: stickerId('MEX 2') };
  return { owner, partner, stranger, ids: { ...people, ...catalog, ...owned, ...shared } };
}
