import { eq } from 'drizzle-orm';
import type { EmailStart, EmailVerify } from '@sticker-trade/core/accounts/sign-in';
import { issueCode, sendCode, spendCode } from '../features/accounts/email-codes';
import { eraseAccount } from '../features/accounts/erase';
import { lockUsers } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import { eraseAlerts } from '../features/alerts/erase';
import { eraseBilling } from '../features/billing/erase';
import { eraseBlocks } from '../features/blocks/erase';
import { chatsWithTheDeleted, eraseChats, removeChats } from '../features/chats/erase';
import { eraseInventory } from '../features/inventory/erase';
import { eraseListings } from '../features/marketplace/erase';
import { eraseReports } from '../features/moderation/erase';
import { removeOffersIn } from '../features/offers/erase';
import { erasePhotos } from '../features/photos/erase';
import { eraseRatings } from '../features/ratings/erase';
import { eraseScans } from '../features/scans/erase';
import type { Context, Scope } from '../platform/context';
import { transact } from '../platform/db/transact';
import { forgetAnswersTo } from '../platform/http/last-write';
import { cancelJobsOf } from '../platform/jobs/outbox';
import { forgetRates } from '../platform/rates';
import { endAllDealings } from './close-chat';

/** In order: each may read what a later one removes. */
const ERASERS = [
  eraseChats,
  eraseBlocks,
  eraseRatings,
  eraseListings,
  eraseScans,
  eraseInventory,
  erasePhotos,
  eraseBilling,
  eraseReports,
  forgetAnswersTo,
  cancelJobsOf,
];

/**
 * Every write that involves a person locks them, so each one comes wholly before this, or finds
 * them deleted: a trade is completed for both members or cancelled for both.
 */
export async function deleteAccount(scope: Scope, userId: string): Promise<void> {
  const [user] = await lockUsers(scope, [userId]);
  if (!user || user.deletedAt) return;
  // First, since it also makes deletions take turns.
  await eraseAlerts(scope, userId);
  await endAllDealings(scope, userId);
  for (const erase of ERASERS) await erase(scope, userId);

  const abandoned = await chatsWithTheDeleted(scope, userId);
  await removeOffersIn(scope, abandoned);
  await removeChats(scope, abandoned);
  await forgetRates(scope, [userId, user.email ?? '']);
  await eraseAccount(scope, user);
}

/** Known and unknown addresses get the same mail. */
export async function mailDeletionCode(
  context: Context,
  wanted: EmailStart,
  clientAddress: string,
): Promise<void> {
  const mail = await transact(context, (scope) =>
    issueCode(scope, wanted, clientAddress, 'deletion'),
  );
  await sendCode(context, mail);
}

/** For someone who has the mailbox but no sign-in, a suspended person included. */
export async function deleteAccountByCode(
  scope: Scope,
  given: EmailVerify,
): Promise<'deleted' | 'no-account' | 'wrong-code'> {
  if (!(await spendCode(scope, given, 'deletion'))) return 'wrong-code';
  const [user] = await scope.db.select().from(users).where(eq(users.email, given.email));
  if (!user) return 'no-account';
  await deleteAccount(scope, user.id);
  return 'deleted';
}
