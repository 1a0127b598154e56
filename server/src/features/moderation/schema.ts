import { boolean, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { REPORT_KINDS, REPORT_REASONS } from '@sticker-trade/core/moderation/report';
import { instant } from '../../platform/db/columns';
import { person, users } from '../accounts/schema';

/** A message, listing or rating as it stood when it was reported. */
export interface Exhibit {
  kind: 'message' | 'listing' | 'rating';
  id: string;
  by: 'reported' | 'reporter';
  at: string;
  text: string;
  /** A path in the photo store. */
  photo: string | null;
}

export interface Evidence {
  displayName: string;
  zoneLabel: string;
  /** Oldest first. */
  exhibits: Exhibit[];
}

export const reports = pgTable(
  'reports',
  {
    id: text().primaryKey(),
    /** Null once the reporter has deleted their account. */
    reporterId: text().references(() => users.id),
    reportedId: person(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    subjectId: text().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    evidence: jsonb().$type<Evidence>().notNull(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
    resolution: text().notNull().default(''),
  },
  (table) => [index().on(table.reporterId), index().on(table.reportedId)],
);

/** A photo never changes, so a report keeps it by holding its file, whatever becomes of its row. */
export const reportPhotos = pgTable(
  'report_photos',
  {
    path: text().notNull(),
    reportId: text()
      .notNull()
      .references(() => reports.id),
  },
  (table) => [primaryKey({ columns: [table.path, table.reportId] })],
);

/** The operator's changes to the starter list: a word added, or a starter word allowed. */
export const wordRulings = pgTable('word_rulings', {
  word: text().primaryKey(),
  refused: boolean().notNull(),
});
