import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Language } from '@sticker-trade/core/accounts/profile';
import { lockUsers, type User } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import { alerts } from '../features/alerts/schema';
import { chatMembers, messages } from '../features/chats/schema';
import { CHAT_CHANGED } from '../features/chats/sequence';
import { listings } from '../features/marketplace/schema';
import { media } from '../features/photos/schema';
import { deletePhotos } from '../features/photos/store';
import { ratings } from '../features/ratings/schema';
import type { Scope } from '../platform/context';
import { publish } from '../platform/db/bus';
import { OperatorError } from '../platform/operator-error';

// What is hidden is erased, so that no query can forget to leave it out. Only reports keep a copy.

const NEUTRAL_NAME: Record<Language, string> = { en: 'Collector', es: 'Coleccionista' };

/** The message keeps its place in the chat's sequence, as a notice. */
export async function hideMessage(scope: Scope, id: string): Promise<void> {
  const { db } = scope;
  const [message] = await db.select().from(messages).where(eq(messages.id, id));
  if (!message) throw new OperatorError(`There is no message ${id}.`);
  if (message.offerId) throw new OperatorError(`${id} is an offer, which holds only stickers.`);
  const { chatId, seq, senderId, mediaId } = message;
  await lockUsers(scope, [senderId]);
  await db
    .update(messages)
    .set({ type: 'removed', body: '', mediaId: null, listing: null })
    .where(eq(messages.id, id));
  if (mediaId) await deletePhotos(scope, eq(media.id, mediaId));
  await db
    .delete(alerts)
    .where(and(eq(alerts.fromUserId, senderId), eq(alerts.subjectId, chatId), eq(alerts.seq, seq)));
  await publish(scope, CHAT_CHANGED, { chatId, change: 'status' });
}

/** The listing goes with its photo, and so do its cards in chats. */
export async function hideListing(scope: Scope, id: string): Promise<void> {
  const { db } = scope;
  const [listing] = await db.select().from(listings).where(eq(listings.id, id));
  if (!listing) throw new OperatorError(`There is no listing ${id}.`);
  await lockUsers(scope, [listing.sellerId]);
  const sellersChats = db
    .select({ id: chatMembers.chatId })
    .from(chatMembers)
    .where(eq(chatMembers.userId, listing.sellerId));
  await db
    .update(messages)
    .set({ listing: null })
    .where(
      and(inArray(messages.chatId, sellersChats), sql`${messages.listing} ->> 'listingId' = ${id}`),
    );
  for (const { mediaId } of await db.delete(listings).where(eq(listings.id, id)).returning()) {
    await deletePhotos(scope, eq(media.id, mediaId));
  }
}

/** The stars stay: they were earned in a real trade. */
export async function hideRatingComment({ db }: Scope, id: string): Promise<void> {
  const hidden = await db
    .update(ratings)
    .set({ comment: '' })
    .where(eq(ratings.id, id))
    .returning();
  if (hidden.length === 0) throw new OperatorError(`There is no rating ${id}.`);
}

/** Gives the neutral name that the person has until they choose another. */
export async function hideName({ db }: Scope, { id, language }: User): Promise<string> {
  const displayName = `${NEUTRAL_NAME[language]} ${id.slice(0, 4).toUpperCase()}`;
  await db.update(users).set({ displayName }).where(eq(users.id, id));
  return displayName;
}
