import { and, eq, exists, isNotNull, lt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { UNREAD_MAIL_DELAY_MS } from '@sticker-trade/core/alerts/alert';
import { after } from '@sticker-trade/core/limits/durations';
import type { Context, Scope } from '../../platform/context';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import { digest } from '../../platform/secrets';
import { siteUrl } from '../../platform/settings';
import { isSocial } from '../accounts/fragments';
import { signIns, users } from '../accounts/schema';
import { isChatOf } from '../chats/fragments';
import { chatMembers } from '../chats/schema';
import { proposedIn } from '../offers/fragments';
import { offers } from '../offers/schema';
import { pushDevices, unreadMails } from './schema';
import { TEXTS } from './texts';

interface Unread {
  userId: string;
  chatId: string;
  seq: number;
  type: 'request' | 'offer';
}

const MAIL_UNREAD = defineJob<Unread>('mail-unread');
const partners = alias(users, 'partners');
const partnerSides = alias(chatMembers, 'partner_sides');

export function mailIfLeftUnread(scope: Scope, unread: Unread): Promise<void> {
  return enqueue(scope, MAIL_UNREAD, unread, { runAt: after(scope.now, UNREAD_MAIL_DELAY_MS) });
}

/** Lets whoever holds the mail turn these mails off, and do nothing else. */
export function optOutKey(context: Context, userId: string): string {
  return digest(context, 'mail-opt-out', userId);
}

/** The reader, if they still have it to answer and mail is the only way to tell them. */
async function readerToMail({ db }: Scope, { userId, chatId, seq, type }: Unread) {
  const devices = db
    .select({ id: pushDevices.id })
    .from(pushDevices)
    .innerJoin(signIns, eq(signIns.id, pushDevices.signInId))
    .where(eq(signIns.userId, userId));
  const proposed = db.select({ id: offers.id }).from(offers).where(proposedIn(chatId));
  const [reader] = await db
    .select({
      email: users.email,
      language: users.language,
      readSeq: chatMembers.readSeq,
      from: partners.displayName,
    })
    .from(chatMembers)
    .innerJoin(users, eq(users.id, chatMembers.userId))
    .innerJoin(partners, eq(partners.id, chatMembers.partnerId))
    .innerJoin(
      partnerSides,
      and(eq(partnerSides.chatId, chatId), eq(partnerSides.userId, partners.id)),
    )
    .where(
      and(
        and(eq(chatMembers.chatId, chatId), isChatOf(userId), lt(chatMembers.readSeq, seq)),
        type === 'offer' ? exists(proposed) : isNotNull(partnerSides.slot),
        and(isSocial, eq(users.mailEnabled, true), notExists(devices)),
      ),
    );
  return reader;
}

export const mailUnread: Handler = handle(
  MAIL_UNREAD,
  async (scope, unread) => {
    const { db } = scope;
    const { userId, chatId, seq, type } = unread;
    const reader = await readerToMail(scope, unread);
    if (!reader?.email) return;
    // No second mail about a chat goes out until what the first was about has been read.
    const claimed = await db
      .insert(unreadMails)
      .values({ userId, chatId, seq })
      .onConflictDoUpdate({
        target: [unreadMails.userId, unreadMails.chatId],
        set: { seq: sql`excluded.seq` },
        setWhere: lte(unreadMails.seq, reader.readSeq),
      })
      .returning();
    if (claimed.length === 0) return;

    const texts = TEXTS[reader.language];
    const site = siteUrl(scope.settings);
    const subject = texts.chatTitle[type](reader.from);
    const optOut = `${site}/mail/stop/${userId}/${optOutKey(scope, userId)}`;
    try {
      await scope.mailer.send({
        to: reader.email,
        subject,
        text: texts.mail(subject, `${site}/chats/${chatId}`, optOut),
        headers: {
          'List-Unsubscribe': `<${optOut}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        },
      });
    } catch (error) {
      await db
        .delete(unreadMails)
        .where(and(eq(unreadMails.userId, userId), eq(unreadMails.chatId, chatId)));
      throw error;
    }
  },
  { retries: 3 },
);
