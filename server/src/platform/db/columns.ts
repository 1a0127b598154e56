import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A point in time. It has no default: every write takes the injected clock's. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A string of 0s and 1s, of any length. */
export const varbit = customType<{ data: string }>({ dataType: () => 'varbit' });
