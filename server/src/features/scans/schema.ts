import { boolean, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Reading } from '@sticker-trade/core/scan/reading';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';
import { stickers } from '../catalogs/schema';
import { albums } from '../inventory/schema';
import { media } from '../photos/schema';

function album() {
  return text()
    .notNull()
    .references(() => albums.id, { onDelete: 'cascade' });
}

/** These rows are the quota too: there is no counter to fall out of step with them. */
export const scans = pgTable(
  'scans',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    albumId: album(),
    /** The UTC month charged, as `YYYY-MM`. */
    month: text().notNull(),
    status: text({ enum: ['waiting', 'read', 'confirmed', 'refunded'] }).notNull(),
    /** A scan still waiting at this time counts as refunded. */
    expiresAt: instant().notNull(),
    photoKey: text(),
    /** A scan reads one photo: the one with this digest. */
    photoDigest: text(),
    /** Whether the server has answered that photo. */
    answered: boolean().notNull().default(false),
    mediaId: text().references(() => media.id, { onDelete: 'set null' }),
    reading: jsonb().$type<Reading>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.month),
    index().on(table.albumId, table.createdAt),
    index().on(table.mediaId),
  ],
);

/** Each sticker's own crop. */
export const stickerPhotos = pgTable(
  'sticker_photos',
  {
    albumId: album(),
    stickerId: text()
      .notNull()
      .references(() => stickers.id),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    face: text({ enum: ['back', 'front'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.albumId, table.stickerId] }), index().on(table.mediaId)],
);
