import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Alert } from '@sticker-trade/core/alerts/alert';
import type { Context } from '../../platform/context';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { stickers } from '../catalogs/schema';
import { chatMembers } from '../chats/schema';
import { alerts } from './schema';
import { TEXTS } from './texts';

const readers = alias(users, 'readers');

export const isUnread = sql<boolean>`(not ${alerts.read} and not exists (select from ${chatMembers}
  where ${chatMembers.chatId} = ${alerts.subjectId} and ${chatMembers.userId} = ${alerts.userId}
    and ${chatMembers.readSeq} >= ${alerts.seq}))`;

/** Alerts in their readers' languages, newest first, less those from people who are now hidden. */
export async function readAlerts(
  { db }: Context,
  where: SQL | undefined,
  limit: number,
): Promise<Alert[]> {
  const rows = await db
    .select({
      alert: alerts,
      unread: isUnread,
      name: users.displayName,
      language: readers.language,
      sticker: sql<string>`btrim(concat_ws(' ', ${stickers.number}, ${stickers.playerName}))`,
    })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.fromUserId))
    .innerJoin(readers, eq(readers.id, alerts.userId))
    .leftJoin(stickers, eq(stickers.id, alerts.subjectId))
    .where(and(isSocial, where))
    .orderBy(desc(alerts.id))
    .limit(limit);

  return rows.map(({ alert, unread, name, language, sticker }) => {
    const { id, type, subjectId, more, buzz } = alert;
    const texts = TEXTS[language];
    const shared = { id, buzz, read: !unread, createdAt: alert.createdAt.toISOString() };
    return type === 'nearby'
      ? {
          ...shared,
          title: texts.nearbyTitle(sticker, more),
          body: texts.nearbyBody(name, alert.distanceKm, more),
          data: { type, stickerId: subjectId },
        }
      : {
          ...shared,
          title: texts.chatTitle[type](name),
          body: alert.preview || texts.chatBody[type],
          data: { type, chatId: subjectId },
        };
  });
}
