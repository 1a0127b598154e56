import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { stickerId } from './album';

const AT = '2026-06-01T12:00:00.000Z';

export const stickersOf = (...numbers: string[]) =>
  NATIONAL_TEAMS.stickers.filter(({ number }) => numbers.includes(number));

/** Beto's offer of ARG 2 and ARG 3 for my MEX 2 and MEX 3. */
export const offerWith = (changes = {}) => ({
  id: 'offer',
  chatId: 'chat',
  fromUserId: 'beto',
  toUserId: 'me',
  give: ['ARG 2', 'ARG 3'].map(stickerId),
  receive: ['MEX 2', 'MEX 3'].map(stickerId),
  stickers: stickersOf('MEX 2', 'MEX 3', 'ARG 2', 'ARG 3'),
  status: 'proposed',
  replacesId: null,
  reservedUntil: null,
  meetAt: null,
  completedBy: [],
  ratedBy: [],
  seq: 1,
  createdAt: AT,
  ...changes,
});

export const messageWith = (changes = {}) => ({
  id: 'message',
  chatId: 'chat',
  seq: 1,
  senderId: 'beto',
  type: 'text',
  body: 'Hello',
  offerId: null,
  mediaId: null,
  listing: null,
  clientId: null,
  sentAt: AT,
  ...changes,
});

export const chatWith = (changes = {}) => ({
  id: 'chat',
  status: 'open',
  stage: 'talking',
  partner: { userId: 'beto', displayName: 'Beto', verified: false, deleted: false },
  readOnly: false,
  unanswered: { messages: 0, offers: 0 },
  unread: 0,
  prompt: null,
  seq: 1,
  lastMessage: messageWith(),
  lastMessageAt: AT,
  offers: [],
  removedIds: [],
  ...changes,
});
