import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  type PgTextBuilderInitial,
} from 'drizzle-orm/pg-core';
import { LANGUAGES, THEMES } from '@sticker-trade/core/accounts/profile';
import { instant } from '../../platform/db/columns';
import { zones } from '../zones/schema';

/** A deleted person's row stays, emptied, so that their partners' history keeps its other side. */
export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().unique(),
    displayName: text().notNull().default(''),
    zoneId: text().references(() => zones.id),
    adult: boolean().notNull().default(false),
    theme: text({ enum: THEMES }).notNull().default('system'),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    alertsEnabled: boolean().notNull().default(true),
    mailEnabled: boolean().notNull().default(true),
    radiusKm: integer(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
    suspendedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [index().on(table.zoneId)],
);

/** A column that names a person. */
export function person(): NotNull<PgTextBuilderInitial<'', [string, ...string[]]>> {
  return text()
    .notNull()
    .references(() => users.id);
}

export const signIns = pgTable(
  'sign_ins',
  {
    id: text().primaryKey(),
    userId: person(),
    device: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Both columns of text are keyed hashes, so the table gives away neither addresses nor codes. */
export const emailCodes = pgTable('email_codes', {
  address: text().primaryKey(),
  code: text().notNull(),
  guesses: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: person(),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    device: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  /** A keyed hash of the challenge and what it was issued for. */
  id: text().primaryKey(),
  expiresAt: instant().notNull(),
});
