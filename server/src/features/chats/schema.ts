import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { MESSAGE_TYPES, type ListingCard } from '@sticker-trade/core/chats/message';
import { instant } from '../../platform/db/columns';
import { person } from '../accounts/schema';
import { media } from '../photos/schema';

export const chats = pgTable(
  'chats',
  {
    id: text().primaryKey(),
    firstId: person(),
    secondId: person(),
    listingId: text(),
    /** The last number given to a message or an offer's change. */
    seq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.firstId, table.secondId),
    check('pair_in_order', sql`${table.firstId} collate "C" < ${table.secondId}`),
  ],
);

/** One person's side of a chat. A chat is open while either side holds a slot. */
export const chatMembers = pgTable(
  'chat_members',
  {
    chatId: text()
      .notNull()
      .references(() => chats.id),
    userId: person(),
    partnerId: person(),
    /** Rises with each slot the person takes, so the lowest is their oldest. Null for none. */
    slot: integer(),
    /** A person's own writes move it too, so whatever lies beyond it came from the partner. */
    readSeq: integer().notNull().default(0),
    unansweredMessages: integer().notNull().default(0),
    unansweredOffers: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.chatId, table.userId] }),
    unique().on(table.userId, table.slot),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: text().primaryKey(),
    chatId: text()
      .notNull()
      .references(() => chats.id),
    seq: integer().notNull(),
    senderId: person(),
    type: text({ enum: MESSAGE_TYPES }).notNull(),
    body: text().notNull().default(''),
    offerId: text(),
    mediaId: text().references(() => media.id, { onDelete: 'set null' }),
    listing: jsonb().$type<ListingCard>(),
    clientId: text(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.chatId, table.seq),
    unique().on(table.chatId, table.clientId, table.senderId),
    index()
      .on(table.mediaId)
      .where(sql`${table.mediaId} is not null`),
    index('removed_messages')
      .on(table.chatId)
      .where(sql`${table.type} = 'removed'`),
  ],
);

/** Open sockets over all processes. Each process renews its own, so a dead one's run out. */
export const socketLeases = pgTable(
  'socket_leases',
  {
    id: text().primaryKey(),
    userId: person(),
    chatId: text().notNull(),
    signInId: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
