import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';
import { offers } from '../offers/schema';

/** Running totals. Someone with no row has none of anything. */
export const reputations = pgTable('reputations', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  starsTotal: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  completedTrades: integer().notNull().default(0),
  partnerCount: integer().notNull().default(0),
});

export const ratings = pgTable(
  'ratings',
  {
    id: text().primaryKey(),
    offerId: text()
      .notNull()
      .references(() => offers.id),
    raterId: text()
      .notNull()
      .references(() => users.id),
    rateeId: text()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    comment: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.offerId, table.raterId),
    index().on(table.rateeId, table.createdAt, table.id),
    index().on(table.raterId),
    check('stars_in_range', sql`${table.stars} between 1 and 5`),
  ],
);
