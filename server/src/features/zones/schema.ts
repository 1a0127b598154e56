import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

export const zones = pgTable(
  'zones',
  {
    id: text().primaryKey(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index().on(table.lat, table.lng)],
);
