import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';

export const scanUsage = pgTable(
  'scan_usage',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    month: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);
