import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { withdrawAnswers } from '../../platform/http/last-write';
import { ratings, reputations } from './schema';

/** Stars given stay, without their comment, so that nobody else's figures move. */
export async function eraseRatings(scope: Scope, userId: string): Promise<void> {
  const { db } = scope;
  const received = eq(ratings.rateeId, userId);
  const raters = db.select({ id: ratings.raterId }).from(ratings).where(received);
  await withdrawAnswers(scope, raters, { rateeId: userId });
  await db.delete(ratings).where(received);
  await db.update(ratings).set({ comment: '' }).where(eq(ratings.raterId, userId));
  await db.delete(reputations).where(eq(reputations.userId, userId));
}
