import type { RateLimit, SizeLimit } from '../limits/limits';
import type { OfferStatus } from '../offers/transitions';
import type { ShortSticker } from '../offers/stock';
import type { PlanLimit } from '../plans/plans';

interface Kind<Status extends number, Data> {
  status: Status;
  /** Never set: it only carries the type of the failure's data. */
  data?: Data;
}

function kind<Data = unknown>(): <Status extends number>(status: Status) => Kind<Status, Data> {
  return (status) => ({ status });
}

/** Every expected failure, with its HTTP status and the data that travels beside its code. */
export const FAILURES = {
  // Any request
  invalid: kind<{ issues: { path: string; message: string }[] }>()(400),
  unauthenticated: kind<{ suspended?: true }>()(401),
  'plan-limit': kind<{ limit: PlanLimit }>()(402),
  'adult-required': kind()(403),
  'local-only': kind<{ message: string }>()(403),
  'not-found': kind()(404),
  'profile-required': kind()(409),
  'too-large': kind<{ limit: SizeLimit; max: number }>()(413),
  'idempotency-key-reused': kind()(422),
  'rate-limit': kind<{ limit: RateLimit; retryAfterSeconds: number }>()(429),
  internal: kind()(500),
  unavailable: kind()(503),
  'storage-full': kind()(507),

  // Accounts
  'wrong-code': kind()(400),
  'passkey-refused': kind()(400),
  suspended: kind()(403),
  'mail-failed': kind()(503),

  // Inventory
  'album-put-aside': kind()(409),

  // Chats and offers
  'chat-closed': kind()(409),
  'too-many-sockets': kind<{ limit: SizeLimit; max: number; retryAfterSeconds: number }>()(429),
  'request-full': kind<{ holds: 'messages' | 'offers'; max: number }>()(409),
  'offer-pending': kind()(409),
  'offer-stale': kind<{ status: OfferStatus }>()(409),
  'stickers-short': kind<{ stickers: ShortSticker[] }>()(409),
  'already-rated': kind()(409),

  // Photos and scans
  'scan-closed': kind()(409),
  'image-unsupported': kind<{ message: string }>()(415),
  'image-damaged': kind()(422),
  'scan-failed': kind()(500),
  busy: kind()(503),

  // Marketplace
  'no-spare-to-sell': kind()(409),
  'already-listed': kind<{ listingId: string }>()(409),
  'listing-closed': kind()(409),

  // Billing and alerts
  'purchase-unavailable': kind()(403),
  'push-refused': kind()(400),

  // Safety
  'refused-word': kind<{ word: string }>()(422),
} as const;

export type FailureCode = keyof typeof FAILURES;

export type Failure<Code extends FailureCode = FailureCode> = {
  [C in Code]: { code: C } & ((typeof FAILURES)[C] extends Kind<number, infer Data> ? Data : never);
}[Code];

/** An expected failure, thrown by the server and thrown again by the app's client. */
export class Refusal extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.code);
    this.name = 'Refusal';
    this.failure = failure;
  }
}

export function refuse(failure: Failure): never {
  throw new Refusal(failure);
}

/** The value, or a 404. Something that is not the caller's gets the same answer as nothing at all. */
export function found<T>(value: T | null | undefined): T {
  return value ?? refuse({ code: 'not-found' });
}
