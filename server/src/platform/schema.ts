import { bigint, index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant } from './db/columns';

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A digest of the person and their key. */
    id: text().primaryKey(),
    userId: text(),
    /** A digest of the request, to tell a retry from another request with the same key. */
    request: text().notNull(),
    /** JSON, kept as text so that a retry gets the same bytes. */
    outcome: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const rateWindows = pgTable(
  'rate_windows',
  {
    /** A digest of the limit and whom it counts, so that no address is stored. */
    id: text().primaryKey(),
    used: integer().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.endsAt)],
);

export const outbox = pgTable(
  'outbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    key: text(),
    payload: jsonb().notNull(),
    runAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [unique().on(table.kind, table.key), index().on(table.runAt)],
);
