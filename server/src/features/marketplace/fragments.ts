import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { proSince } from '../billing/fragments';
import { listings } from './schema';

/**
 * Whether a row of `listings` is active. It must date from the seller's current stretch of PRO, so
 * a lapse removes it at that very moment, and subscribing again does not bring it back.
 */
export function isOnSale(scope: Scope): SQL<boolean> {
  return sql`(${listings.status} = 'active'
    and coalesce(${listings.createdAt} >= ${proSince(scope, listings.sellerId)}, false))`;
}

/** Whether the person has anything on sale. */
export function isSeller(scope: Scope, userId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (select from ${listings}
    where ${listings.sellerId} = ${userId} and ${isOnSale(scope)})`;
}
