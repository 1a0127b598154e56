import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { ratings, reputations } from './schema';

/** Stars given stay, without their comment, so that nobody else's figures move. */
export async function eraseRatings({ db }: Scope, userId: string): Promise<void> {
  await db.delete(ratings).where(eq(ratings.rateeId, userId));
  await db.update(ratings).set({ comment: '' }).where(eq(ratings.raterId, userId));
  await db.delete(reputations).where(eq(reputations.userId, userId));
}
