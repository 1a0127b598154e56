import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';
import { albums } from '../inventory/schema';

/** An album has at most one link. Revoking deletes the row, and a new link gets a new token. */
export const shareLinks = pgTable('share_links', {
  albumId: text()
    .primaryKey()
    .references(() => albums.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  createdAt: instant().notNull(),
});
