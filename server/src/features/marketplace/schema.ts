import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { LISTING_STATUSES } from '@sticker-trade/core/marketplace/listing';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';
import { stickers } from '../catalogs/schema';
import { media } from '../photos/schema';

export const listings = pgTable(
  'listings',
  {
    id: text().primaryKey(),
    sellerId: text()
      .notNull()
      .references(() => users.id),
    stickerId: text()
      .notNull()
      .references(() => stickers.id),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    priceText: text().notNull(),
    currency: text().notNull(),
    /** An `active` row is removed all the same once PRO has lapsed: read it through `isOnSale`. */
    status: text({ enum: LISTING_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('one_active_listing')
      .on(table.sellerId, table.stickerId)
      .where(sql`${table.status} = 'active'`),
    index().on(table.sellerId, table.createdAt),
    index().on(table.createdAt, table.id),
    index().on(table.stickerId, table.createdAt, table.id),
    index().on(table.mediaId),
  ],
);
