import { and, desc, eq, exists, lte, not, or } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import { EVIDENCE_MESSAGES, type ReportKind } from '@sticker-trade/core/moderation/report';
import { MAX_STARS } from '@sticker-trade/core/ratings/rating';
import type { Caller } from '../../platform/context';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isBlockedOrSuspended } from '../blocks/fragments';
import { blocks } from '../blocks/schema';
import { stickers } from '../catalogs/schema';
import { chatMembers, messages } from '../chats/schema';
import { listings } from '../marketplace/schema';
import { isVisibleTo } from '../matches/fragments';
import { media } from '../photos/schema';
import { ratings } from '../ratings/schema';
import type { Exhibit } from './schema';

// People report only what they may see, with one exception: their own chats count even behind a
// block. Otherwise blocking someone would be the way to escape their report.

export interface Finding {
  reportedId: string;
  exhibits: Exhibit[];
}

type Gather = (caller: Caller, id: string) => Promise<Finding>;

async function seesOthers({ db, userId }: Caller): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), isSocial))) > 0;
}

function priced(listing: { number: string; priceText: string; currency: string }): string {
  return `${listing.number}: ${listing.priceText} ${listing.currency}`;
}

async function conversation(
  { db, userId }: Caller,
  reportedId: string,
  lastSeq?: number,
): Promise<Finding> {
  const rows = await db
    .select({ message: messages, photo: media.path })
    .from(chatMembers)
    .innerJoin(messages, eq(messages.chatId, chatMembers.chatId))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(
      and(
        eq(chatMembers.userId, userId),
        eq(chatMembers.partnerId, reportedId),
        lastSeq === undefined ? undefined : lte(messages.seq, lastSeq),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(EVIDENCE_MESSAGES);
  const exhibits = rows.reverse().map(({ message, photo }): Exhibit => {
    const text = message.listing ? priced(message.listing) : message.body;
    return {
      kind: 'message',
      id: message.id,
      by: message.senderId === userId ? 'reporter' : 'reported',
      at: message.sentAt.toISOString(),
      text: message.type === 'text' ? text : `[${message.type}] ${text}`.trim(),
      photo,
    };
  });
  return { reportedId, exhibits };
}

const collector: Gather = async (caller, id) => {
  const { db, userId } = caller;
  const ourChat = and(eq(chatMembers.userId, userId), eq(chatMembers.partnerId, id));
  const myBlock = and(eq(blocks.blockerId, userId), eq(blocks.blockedId, id));
  const known = or(
    (await seesOthers(caller)) ? isVisibleTo(userId) : undefined,
    exists(db.select().from(chatMembers).where(ourChat)),
    exists(db.select().from(blocks).where(myBlock)),
  );
  const [person] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), known));
  return conversation(caller, found(person).id);
};

const chat: Gather = async (caller, id) => {
  const [member] = await caller.db
    .select({ partnerId: chatMembers.partnerId })
    .from(chatMembers)
    .where(and(eq(chatMembers.chatId, id), eq(chatMembers.userId, caller.userId)));
  return conversation(caller, found(member).partnerId);
};

const message: Gather = async (caller, id) => {
  const [row] = await caller.db
    .select({ senderId: messages.senderId, seq: messages.seq })
    .from(messages)
    .innerJoin(chatMembers, eq(chatMembers.chatId, messages.chatId))
    .where(and(eq(messages.id, id), eq(chatMembers.userId, caller.userId)));
  const { senderId, seq } = found(row);
  return conversation(caller, senderId, seq);
};

const listing: Gather = async (caller, id) => {
  const [row] = await caller.db
    .select({ stored: listings, number: stickers.number, photo: media.path })
    .from(listings)
    .innerJoin(stickers, eq(stickers.id, listings.stickerId))
    .innerJoin(media, eq(media.id, listings.mediaId))
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(and(eq(listings.id, id), isVisibleTo(caller.userId)));
  const { stored, number, photo } = found((await seesOthers(caller)) ? row : undefined);
  const at = stored.createdAt.toISOString();
  const text = priced({ ...stored, number });
  return {
    reportedId: stored.sellerId,
    exhibits: [{ kind: 'listing', id, by: 'reported', at, text, photo }],
  };
};

const rating: Gather = async (caller, id) => {
  const { db, userId } = caller;
  const inSight = [ratings.raterId, ratings.rateeId].map((who) =>
    not(isBlockedOrSuspended(userId, who)),
  );
  const [row] = await db
    .select({ stored: ratings })
    .from(ratings)
    .innerJoin(users, eq(users.id, ratings.rateeId))
    .where(and(eq(ratings.id, id), isSocial, ...inSight));
  const { stored } = found((await seesOthers(caller)) ? row : undefined);
  const at = stored.createdAt.toISOString();
  const text = `${stored.stars}/${MAX_STARS} ${stored.comment}`.trim();
  return {
    reportedId: stored.raterId,
    exhibits: [{ kind: 'rating', id, by: 'reported', at, text, photo: null }],
  };
};

/** Whom a report of each kind is about, and what it copies. Anything else is a 404. */
export const GATHER: Record<ReportKind, Gather> = { collector, chat, message, listing, rating };
