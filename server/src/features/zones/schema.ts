import { boolean, customType, doublePrecision, index, pgTable } from 'drizzle-orm/pg-core';
import { primaryKey, smallint, text } from 'drizzle-orm/pg-core';

/** A zone is never removed, as someone may have picked it. */
export const zones = pgTable(
  'zones',
  {
    id: text().primaryKey(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
  },
  (table) => [index().on(table.lat, table.lng)],
);

/** Sorted by bytes whatever the database's locale, so that a prefix is a range of the index. */
const sortedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** The search index. Checking a foreign key for each row would double the time it takes to load. */
export const zoneNames = pgTable(
  'zone_names',
  { key: sortedText().notNull(), zoneId: text().notNull(), weight: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.key, table.zoneId] })],
);

/** Which version of each bundled file has been loaded. */
export const zoneSources = pgTable('zone_sources', {
  file: text().primaryKey(),
  digest: text().notNull(),
});
