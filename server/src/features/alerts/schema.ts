import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { CHAT_ALERT_TYPES } from '@sticker-trade/core/alerts/alert';
import { PUSH_CHANNELS, type WebPushKeys } from '@sticker-trade/core/alerts/push-device';
import { instant, varbit } from '../../platform/db/columns';
import { person, signIns } from '../accounts/schema';
import { albums } from '../inventory/schema';

/** An alert holds facts, and is put into words in its reader's language when it is shown. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: person(),
    fromUserId: person(),
    type: text({ enum: ['nearby', ...CHAT_ALERT_TYPES] }).notNull(),
    /** The sticker's id for a nearby alert, and the chat's for any other. */
    subjectId: text().notNull(),
    more: integer().notNull(),
    distanceKm: integer().notNull(),
    preview: text().notNull(),
    /** The step of the chat that it tells of. Reading the chat that far reads the alert. */
    seq: integer().notNull(),
    buzz: boolean().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.fromUserId),
    // In a large city a person has thousands of nearby alerts, which these two skip.
    index('unread_alerts')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index('chat_alerts')
      .on(table.subjectId)
      .where(sql`${table.type} <> 'nearby'`),
  ],
);

/** Spares that wait for their owner to pause. */
export const newDuplicates = pgTable(
  'new_duplicates',
  { userId: person(), stickerId: text().notNull(), addedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.stickerId] })],
);

/** A person's nearby alerts in the latest month that had one. */
export const alertLogs = pgTable('alert_logs', {
  userId: person().primaryKey(),
  month: text().notNull(),
  sent: integer().notNull(),
  buzzedAt: instant(),
});

/** The stickers of an album, by position, that alerted its owner on the latest UTC day that any did. */
export const alertedStickers = pgTable('alerted_stickers', {
  albumId: text()
    .primaryKey()
    .references(() => albums.id, { onDelete: 'cascade' }),
  day: date().notNull(),
  bits: varbit().notNull(),
});

/** A push address belongs to one sign-in, and ends with it. */
export const pushDevices = pgTable('push_devices', {
  id: text().primaryKey(),
  signInId: text()
    .notNull()
    .unique()
    .references(() => signIns.id, { onDelete: 'cascade' }),
  channel: text({ enum: PUSH_CHANNELS }).notNull(),
  token: text().notNull().unique(),
  keys: jsonb().$type<WebPushKeys>(),
});

/** The step of a chat about which its reader was last mailed. */
export const unreadMails = pgTable(
  'unread_mails',
  { userId: person(), chatId: text().notNull(), seq: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.chatId] })],
);
