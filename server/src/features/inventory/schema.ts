import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { EDIT_OUTCOMES } from '@sticker-trade/core/inventory/wire';
import { instant, varbit } from '../../platform/db/columns';
import { users } from '../accounts/schema';
import { catalogs, stickers } from '../catalogs/schema';

export const albums = pgTable(
  'user_albums',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    catalogId: text()
      .notNull()
      .references(() => catalogs.id),
    active: boolean().notNull(),
    /** The one active album that stays writable on the free plan. */
    kept: boolean().notNull(),
    /** When it was last put aside or passed over. Edits made before then still reach it. */
    releasedAt: instant(),
    version: integer().notNull().default(0),
    /** By sticker position. They may be shorter than the catalog: a cast to `bit(n)` pads them. */
    ownedBits: varbit().notNull().default(''),
    spareBits: varbit().notNull().default(''),
    /** The owner's zone, copied by triggers, so that matching reads a zone's albums directly. */
    zoneId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.catalogId),
    index().on(table.zoneId, table.catalogId),
    uniqueIndex('one_kept_album')
      .on(table.userId)
      .where(sql`${table.kept}`),
    check('kept_album_is_active', sql`${table.active} or not ${table.kept}`),
  ],
);

export const inventoryItems = pgTable(
  'inventory_items',
  {
    albumId: text()
      .notNull()
      .references(() => albums.id, { onDelete: 'cascade' }),
    stickerId: text()
      .notNull()
      .references(() => stickers.id),
    copies: smallint().notNull(),
    stamp: bigint({ mode: 'number' }).notNull(),
    /** The album's version when this row last changed. */
    version: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.albumId, table.stickerId] }),
    check('copies_in_range', sql`${table.copies} between 0 and 100`),
  ],
);

/** How each edit with an id was answered, so that a repeat gets the same answer. */
export const editAnswers = pgTable(
  'edit_answers',
  {
    albumId: text()
      .notNull()
      .references(() => albums.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    stickerId: text().notNull(),
    outcome: text({ enum: EDIT_OUTCOMES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.albumId, table.id] }), index().on(table.createdAt)],
);
