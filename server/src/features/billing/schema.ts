import { bigint, boolean, index, integer, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { BILLING_PERIODS, PRO_SOURCES } from '@sticker-trade/core/billing/billing';
import { instant } from '../../platform/db/columns';
import { users } from '../accounts/schema';

/** The expiry of a period that has no end. */
export const NO_END = new Date('9999-01-01T00:00:00Z');

/** Every period of PRO. Past ones stay, since what a lapse undid must stay undone. */
export const entitlements = pgTable(
  'entitlements',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    /** Null for a period in which everyone was PRO. */
    userId: text().references(() => users.id),
    source: text({ enum: PRO_SOURCES }).notNull(),
    startedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.expiresAt)],
);

/** What a local server pretends to sell. */
export const billingPlans = pgTable('billing_plans', {
  id: text().primaryKey(),
  period: text({ enum: BILLING_PERIODS }).notNull(),
  price: numeric({ mode: 'number' }).notNull(),
  currency: text().notNull(),
  sortOrder: integer().notNull(),
});

/** The latest that RevenueCat said of a person. */
export const storeCustomers = pgTable('store_customers', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  readAt: instant().notNull(),
  purchasedAt: instant(),
  renews: boolean().notNull(),
  managementUrl: text(),
});
