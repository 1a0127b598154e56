import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';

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
