import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

// Operators edit these tables in plain SQL too. The triggers in 0002_guards.sql keep that safe.

export const catalogs = pgTable('catalogs', {
  id: text().primaryKey(),
  name: text().notNull(),
  provisional: boolean().notNull().default(false),
  /** A trigger renews it whenever the catalog may have changed. */
  revision: uuid().notNull().defaultRandom(),
});

function catalogId() {
  return text()
    .notNull()
    .references(() => catalogs.id);
}

/** Names only: a section exists, and has its place in the album, through its stickers. */
export const sections = pgTable(
  'sections',
  { catalogId: catalogId(), code: text().notNull(), name: text().notNull() },
  (table) => [primaryKey({ columns: [table.catalogId, table.code] })],
);

export const stickers = pgTable(
  'stickers',
  {
    id: text().primaryKey(),
    catalogId: catalogId(),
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
    /** Stickers with no slot of their own go 12 to a page, after the others. */
    page: integer(),
    row: integer('page_row'),
    column: integer('page_column'),
    span: integer().notNull().default(1),
  },
  (table) => [
    unique().on(table.catalogId, table.position),
    // Backs `numberKey`, so that plain SQL cannot add "mex-01" beside "MEX 1".
    uniqueIndex('stickers_number_is_unique').on(
      table.catalogId,
      sql`regexp_replace(upper(translate(${table.number}, ' -', '')), '(^|[^0-9])0+(?=[1-9])', '\\1', 'g')`,
    ),
    check('sticker_has_a_number', sql`btrim(${table.number}) <> ''`),
    check('slot_is_whole', sql`num_nulls(${table.page}, ${table.row}, ${table.column}) in (0, 3)`),
    check(
      'slot_counts_from_one',
      sql`least(${table.page}, ${table.row}, ${table.column}, ${table.span}) >= 1`,
    ),
  ],
);
