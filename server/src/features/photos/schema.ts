import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';

/** One row for each stored photo. A file with no row is on its way out, and is never served. */
export const media = pgTable(
  'media',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: ['scan', 'listing', 'chat'] }).notNull(),
    chatId: text(),
    path: text().notNull().unique(),
    bytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    check('chat_photo_has_chat', sql`(${table.purpose} = 'chat') = (${table.chatId} is not null)`),
  ],
);
