import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { OFFER_STATUSES } from '@sticker-trade/core/offers/transitions';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';
import { chats } from '../chats/schema';

export const offers = pgTable(
  'offers',
  {
    id: text().primaryKey(),
    chatId: text()
      .notNull()
      .references(() => chats.id),
    fromUserId: text()
      .notNull()
      .references(() => users.id),
    toUserId: text()
      .notNull()
      .references(() => users.id),
    give: text().array().notNull(),
    receive: text().array().notNull(),
    /** It still says `reserved` after the reservation has run out: read it through `offerStatus`. */
    status: text({ enum: OFFER_STATUSES }).notNull(),
    replacesId: text(),
    /** The stickers that their receiver already owned when the offer was accepted. */
    alreadyOwned: text().array().notNull().default([]),
    reservedUntil: instant(),
    meetAt: instant(),
    completedBy: text().array().notNull().default([]),
    seq: integer().notNull(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    index().on(table.chatId),
    index().on(table.fromUserId, table.status),
    index().on(table.toUserId, table.status),
    uniqueIndex('one_proposed_offer')
      .on(table.chatId)
      .where(sql`${table.status} = 'proposed'`),
    check(
      'completed_by_both',
      sql`(${table.status} = 'completed') = (cardinality(${table.completedBy}) = 2)`,
    ),
  ],
);

/** The steps of a chat's sequence that are not messages. */
export const offerChanges = pgTable(
  'offer_changes',
  {
    chatId: text()
      .notNull()
      .references(() => chats.id),
    seq: integer().notNull(),
    offerId: text()
      .notNull()
      .references(() => offers.id),
    status: text({ enum: OFFER_STATUSES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.chatId, table.seq] })],
);
