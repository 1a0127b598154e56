import { boolean, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';

export const catalogs = pgTable('catalogs', {
  id: text().primaryKey(),
  name: text().notNull(),
  provisional: boolean().notNull().default(false),
});

export const stickers = pgTable(
  'stickers',
  {
    id: text().primaryKey(),
    catalogId: text()
      .notNull()
      .references(() => catalogs.id),
    /** The permanent place in bit strings. */
    position: integer().notNull(),
    /** The place in the album. */
    sortOrder: integer().notNull(),
    number: text().notNull(),
    playerName: text().notNull().default(''),
    team: text().notNull().default(''),
    sectionCode: text().notNull().default(''),
    foil: boolean().notNull().default(false),
    retired: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.catalogId, table.position)],
);
