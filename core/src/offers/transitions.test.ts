import { expect, test } from 'vitest';
import { isMeetTimeAllowed, OFFER_STATUSES, statusAfter } from './transitions';

const ACTIONS = ['accept', 'decline', 'counter', 'cancel', 'reserve', 'release', 'complete'];

function stepsOf(userId, completedBy) {
  return OFFER_STATUSES.flatMap((status) =>
    ACTIONS.flatMap((action) => {
      const to = statusAfter({ status, fromUserId: 'sender', completedBy }, action, userId);
      return to ? [`${status} ${action} ${to}`] : [];
    }),
  );
}

const AGREED_STEPS = [
  'accepted cancel cancelled',
  'accepted reserve reserved',
  'accepted complete completed',
  'reserved cancel cancelled',
  'reserved release accepted',
  'reserved complete completed',
];

test('the recipient answers a proposal, and the sender can only withdraw it', () => {
  expect(stepsOf('recipient', ['sender'])).toEqual([
    'proposed accept accepted',
    'proposed decline declined',
    'proposed counter countered',
    ...AGREED_STEPS,
  ]);
  expect(stepsOf('sender', ['recipient'])).toEqual(['proposed cancel cancelled', ...AGREED_STEPS]);
});

test.each([[[]], [['sender']]])('one member alone never completes a trade (%j)', (completedBy) => {
  const offer = { status: 'reserved', fromUserId: 'sender', completedBy };
  expect(statusAfter(offer, 'complete', 'sender')).toBe('reserved');
});

test('a meet time lies between now and 24 hours from now', () => {
  const allowed = (ms) => isMeetTimeAllowed(new Date(ms), new Date(0));
  expect([-1, 0, 86_400_000, 86_400_001, NaN].map(allowed)).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});
