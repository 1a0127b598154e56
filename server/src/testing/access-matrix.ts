import { stickerId } from './albums';
import { READING } from './scene';

/**
 * `blocked` is the partner, once the owner has blocked them. `suspended` and `minor` are the owner,
 * once suspended and without the age declaration.
 */
export const ROLES = [
  'owner',
  'partner',
  'stranger',
  'blocked',
  'suspended',
  'signed out',
  'minor',
] as const;

/** Each role's status, in the order above. */
const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = '200 200 200 200 401 401 200';
const ADULTS = '200 200 200 200 401 401 403';
const UNBLOCKED = '200 200 200 404 401 401 403';
const MEMBERS = '200 200 404 404 401 401 403';
const OWNER = '200 404 404 404 401 401 200';
const ADULT_OWNER = '200 404 404 404 401 401 403';
/** A block cancels live offers, but nobody escapes a finished trade's rating by it. */
const TRADERS = '200 200 404 200 401 401 403';
const EITHER_SIDE = '200 200 404 409 401 401 403';
const RECIPIENT = '200 409 404 409 401 401 403';
/** A sign-in is no substitute for the code, key or passkey that these ask for. */
const BAD_PROOF = '400 400 400 400 400 400 400';
const NOBODY = '404 404 404 404 404 404 404';

/** Stands for a small JPEG. */
export const PHOTO = 'photo';

/** A request, in which `$name` stands for that one of the scene's ids. */
export interface Example {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object | typeof PHOTO;
}

export type Row = [route: string, statuses: string, example?: Example];

function on(id: string, body?: Example['body']): Example {
  return { params: { id }, body };
}

const sticker = stickerId('MEX 2');
const response = {
  clientDataJSON: 'e30',
  attestationObject: 'AA',
  authenticatorData: 'AA',
  signature: 'AA',
};
const forged = { body: { id: '$passkey', rawId: '$passkey', type: 'public-key', response } };
const optOut = { params: { id: '$owner', key: 'guess' } };

/** Who may do what with the things of a scene's owner. Every route has at least one row. */
// prettier-ignore
export const API_MATRIX: Row[] = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /zones', ANYONE, { query: { text: 'Centro' } }],
  ['GET /catalogs', ANYONE],
  ['GET /catalogs/:id', ANYONE, on('$catalog')],

  ['POST /auth/email/start', ANYONE, { body: { email: 'someone@example.test' } }],
  ['POST /auth/email/verify', BAD_PROOF, { body: { email: 'someone@example.test', code: '123456' } }],
  ['POST /auth/passkey/options', ANYONE],
  ['POST /auth/passkey/verify', BAD_PROOF, forged],
  ['POST /auth/sign-out', SIGNED_IN],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { body: { theme: 'dark' } }],
  ['DELETE /me', SIGNED_IN],
  ['GET /me/export', SIGNED_IN],
  ['GET /me/passkeys', SIGNED_IN],
  ['POST /me/passkeys/options', SIGNED_IN],
  ['POST /me/passkeys', '400 400 400 400 401 401 400', forged],
  ['DELETE /me/passkeys/:id', OWNER, on('$passkey')],
  ['GET /me/devices', SIGNED_IN],
  ['DELETE /me/devices/:id', OWNER, on('$device')],

  ['GET /albums', SIGNED_IN],
  ['POST /albums', SIGNED_IN, { body: { catalogId: 'liga-mx' } }],
  ['POST /albums/:id/put-aside', OWNER, on('$album')],
  ['POST /albums/:id/keep', OWNER, on('$album')],
  ['GET /albums/:id/inventory', OWNER, on('$album')],
  ['POST /albums/:id/inventory', OWNER, on('$album', { edits: [{ id: 'tap', stickerId: sticker, copies: 1, stamp: 2e12 }] })],
  ['GET /albums/:id/stats', OWNER, on('$album')],
  ['GET /albums/:id/share-link', OWNER, on('$album')],
  ['POST /albums/:id/share-link', ADULT_OWNER, on('$album')],
  ['DELETE /albums/:id/share-link', OWNER, on('$album')],
  ['GET /shared-lists/:token', '200 200 200 404 404 200 404', { params: { token: '$shareToken' } }],

  ['POST /scan', OWNER, { body: { albumId: '$album' } }],
  ['PUT /scan/:id/reading', OWNER, on('$newScan', READING)],
  ['PUT /scan/:id/photo', OWNER, on('$scan', PHOTO)],
  ['POST /scan/:id/confirm', OWNER, on('$scan', { choices: [{ stickerId: stickerId('MEX 9'), as: 'duplicate' }] })],
  ['GET /albums/:id/scan', OWNER, on('$album')],
  ['GET /albums/:id/photos', OWNER, on('$album')],
  ['POST /media', ADULTS, { query: { purpose: 'listing' }, body: PHOTO }],
  ['POST /media', MEMBERS, { query: { purpose: 'chat', chatId: '$chat' }, body: PHOTO }],
  ['GET /media/:id', OWNER, on('$scanPhoto')],
  ['GET /media/:id', '200 200 404 404 401 401 200', on('$chatPhoto')],
  ['GET /media/:id', '200 200 200 404 401 401 200', on('$listingPhoto')],

  ['GET /matches', ADULTS],
  ['GET /planner', ADULT_OWNER, { query: { albumId: '$album' } }],
  ['GET /collectors/:id', '404 200 200 404 401 401 403', on('$owner')],
  ['GET /collectors/:id/ratings', UNBLOCKED, on('$owner')],
  ['GET /stickers/:id/holders', ADULTS, on(sticker)],

  ['GET /chats', ADULTS],
  ['GET /inbox', ADULTS],
  ['POST /chats', '400 200 200 404 401 401 403', { body: { userId: '$owner' } }],
  ['POST /chats', '200 200 400 200 401 401 403', { body: { userId: '$stranger' } }],
  ['GET /chats/:id', MEMBERS, on('$chat')],
  ['POST /chats/:id/close', MEMBERS, on('$chat')],
  ['POST /chats/:id/read', MEMBERS, on('$chat', { seq: 1 })],
  ['GET /chats/:id/messages', MEMBERS, on('$chat')],
  ['POST /chats/:id/messages', MEMBERS, on('$chat', { body: 'Hello' })],
  ['POST /chats/:id/messages', ADULT_OWNER, on('$chat', { mediaId: '$chatPhoto' })],
  ['GET /chats/:id/events', MEMBERS, on('$chat')],
  ['GET /chats/:id/stream', '101 101 404 404 401 401 403', on('$chat')],
  ['GET /chats/:id/spares', MEMBERS, on('$chat')],

  ['POST /chats/:id/offers', '200 409 404 404 401 401 403', on('$chat', { give: [sticker] })],
  ['GET /offers', ADULTS],
  ['GET /offers/:id', TRADERS, on('$proposed')],
  ['POST /offers/:id/accept', RECIPIENT, on('$proposed')],
  ['POST /offers/:id/decline', RECIPIENT, on('$proposed')],
  ['POST /offers/:id/cancel', EITHER_SIDE, on('$accepted')],
  ['POST /offers/:id/reserve', EITHER_SIDE, on('$accepted', { meetAt: '2026-07-15T18:00:00Z' })],
  ['POST /offers/:id/release', EITHER_SIDE, on('$reserved')],
  ['POST /offers/:id/complete', EITHER_SIDE, on('$accepted')],
  ['POST /offers/:id/rating', TRADERS, on('$completed', { stars: 5 })],

  ['GET /listings', ADULTS],
  ['POST /listings', ADULT_OWNER, { body: { stickerId: sticker, mediaId: '$unusedPhoto', priceText: '5', currency: 'MXN' } }],
  ['GET /listings/:id', UNBLOCKED, on('$listing')],
  ['PATCH /listings/:id', ADULT_OWNER, on('$listing', { priceText: '9' })],
  ['POST /listings/:id/sold', ADULT_OWNER, on('$listing', {})],
  ['DELETE /listings/:id', ADULT_OWNER, on('$listing')],

  ['GET /billing/plans', SIGNED_IN],
  ['GET /billing/entitlement', SIGNED_IN],
  ['POST /billing/purchase', SIGNED_IN, { body: { planId: 'pro-monthly' } }],
  ['POST /billing/restore', SIGNED_IN],
  ['POST /billing/revenuecat', '401 401 401 401 401 401 401', { body: { event: { type: 'RENEWAL', app_user_id: '$owner' } } }],

  ['GET /alerts', ADULTS],
  ['POST /alerts/read', ADULTS, { body: { upTo: 1 } }],
  ['GET /push/key', SIGNED_IN],
  ['PUT /push/device', SIGNED_IN, { body: { channel: 'expo', token: 'ExpoPushToken[abcdefghijklmnopqrstuv]' } }],
  ['DELETE /push/device', SIGNED_IN],

  ['GET /blocks', SIGNED_IN],
  ['POST /blocks', '200 200 400 200 401 401 200', { body: { userId: '$stranger' } }],
  ['DELETE /blocks/:id', SIGNED_IN, on('$partner')],
  ['POST /reports', '200 200 404 200 401 401 200', { body: { kind: 'chat', id: '$chat', reason: 'spam' } }],

  ['GET /demo/accounts', NOBODY],
  ['POST /demo/sign-in', NOBODY],
  ['GET /demo/samples/:id', NOBODY, on('$catalog')],
  ['GET /demo/samples/:id/:name', NOBODY, { params: { id: '$catalog', name: 'backs' } }],
];

/** Addresses outside `/api`. */
export const PAGE_MATRIX: Row[] = [
  ['GET /.well-known/apple-app-site-association', NOBODY],
  ['GET /.well-known/assetlinks.json', NOBODY],
  ['GET /mail/stop/:id/:key', NOBODY, optOut],
  ['POST /mail/stop/:id/:key', NOBODY, optOut],
  ['GET /terms', ANYONE],
  ['GET /privacy', ANYONE],
  ['GET /delete-account', ANYONE],
  ['POST /delete-account', BAD_PROOF],
];

export function withIds(example: Example = {}, ids: Record<string, string>): Example {
  const filled = JSON.stringify(example).replace(/\$(\w+)/g, (_, name: string) => {
    if (!ids[name]) throw new Error(`The scene has no ${name}`);
    return ids[name];
  });
  return JSON.parse(filled) as Example;
}
