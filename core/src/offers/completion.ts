import { MAX_COPIES } from '../inventory/copies';

/** The giver loses a spare if there is one, and never the album's own copy. */
export function copiesAfterGiving(copies: number): number {
  return copies > 1 ? copies - 1 : copies;
}

/**
 * A received sticker becomes owned. It adds a spare only if it was owned when the offer was
 * accepted, since people often mark what they got before their partner confirms.
 */
export function copiesAfterReceiving(copies: number, ownedWhenAccepted: boolean): number {
  return ownedWhenAccepted ? Math.min(copies + 1, MAX_COPIES) : Math.max(copies, 1);
}
