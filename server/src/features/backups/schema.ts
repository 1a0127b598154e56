import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

/** A row for each backup being written. One whose process died stops counting at `until`. */
export const runningBackups = pgTable('running_backups', {
  id: text().primaryKey(),
  until: instant().notNull(),
});
