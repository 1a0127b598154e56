import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';

export const entitlements = pgTable(
  'entitlements',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    source: text({ enum: ['test', 'store', 'operator'] }).notNull(),
    startedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.source] })],
);
