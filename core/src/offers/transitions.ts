import { DAY } from '../limits/durations';

export const OFFER_STATUSES = [
  'proposed',
  'countered',
  'accepted',
  'reserved',
  'completed',
  'declined',
  'cancelled',
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** Both people have said yes, and the stickers have not changed hands yet. */
export const AGREED_STATUSES: readonly OfferStatus[] = ['accepted', 'reserved'];
export const LIVE_STATUSES: readonly OfferStatus[] = ['proposed', ...AGREED_STATUSES];

/** A reservation releases itself this long after it was made. */
export const RESERVATION_MS = DAY;

export type OfferRole = 'sender' | 'recipient';

export type OfferAction =
  'accept' | 'decline' | 'counter' | 'cancel' | 'reserve' | 'release' | 'complete';

interface Transition {
  from: readonly OfferStatus[];
  action: OfferAction;
  /** With `both`, the status changes when the second member has taken the step. */
  who: OfferRole | 'either' | 'both';
  to: OfferStatus;
}

/** Every step an offer can take. The server enforces this table and the app draws its buttons. */
const TRANSITIONS: readonly Transition[] = [
  { from: ['proposed'], action: 'accept', who: 'recipient', to: 'accepted' },
  { from: ['proposed'], action: 'decline', who: 'recipient', to: 'declined' },
  { from: ['proposed'], action: 'counter', who: 'recipient', to: 'countered' },
  { from: ['proposed'], action: 'cancel', who: 'sender', to: 'cancelled' },
  { from: ['accepted'], action: 'reserve', who: 'either', to: 'reserved' },
  { from: ['reserved'], action: 'release', who: 'either', to: 'accepted' },
  { from: AGREED_STATUSES, action: 'cancel', who: 'either', to: 'cancelled' },
  { from: AGREED_STATUSES, action: 'complete', who: 'both', to: 'completed' },
];

export interface OfferState {
  status: OfferStatus;
  fromUserId: string;
  completedBy: readonly string[];
}

export function roleOf(offer: Pick<OfferState, 'fromUserId'>, userId: string): OfferRole {
  return offer.fromUserId === userId ? 'sender' : 'recipient';
}

/** The status after a member takes the step, or null when the step is not theirs to take. */
export function statusAfter(
  offer: OfferState,
  action: OfferAction,
  userId: string,
): OfferStatus | null {
  const otherRole = roleOf(offer, userId) === 'sender' ? 'recipient' : 'sender';
  const step = TRANSITIONS.find(
    (row) => row.action === action && row.from.includes(offer.status) && row.who !== otherRole,
  );
  if (!step) return null;
  const waitsForPartner = step.who === 'both' && offer.completedBy.every((id) => id === userId);
  return waitsForPartner ? offer.status : step.to;
}

/** A meeting must fall while the reservation made now still holds. */
export function isMeetTimeAllowed(meetAt: Date, now: Date): boolean {
  const wait = meetAt.getTime() - now.getTime();
  return wait >= 0 && wait <= RESERVATION_MS;
}
