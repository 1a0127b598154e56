import type { Alert } from '@sticker-trade/core/alerts/alert';
import type { WebPushKeys } from '@sticker-trade/core/alerts/push-device';
import { DAY, SECOND } from '@sticker-trade/core/limits/durations';

/** A phone that stays off for longer is not buzzed about old news; the in-app list has it. */
export const PUSH_TTL_SECONDS = DAY / SECOND;
export const PUSH_TIMEOUT_MS = 10 * SECOND;

export interface Push {
  token: string;
  keys: WebPushKeys | null;
  alert: Alert;
}

export type PushOutcome =
  | { status: 'sent'; receiptId?: string }
  /** The device is gone for good, and must not be tried again. */
  | { status: 'dead' }
  | { status: 'retry'; reason: string; afterMs?: number }
  | { status: 'refused'; reason: string };

/** One attempt at a provider. Retries are the caller's, so that their number is counted in one place. */
export interface PushService {
  /** The outcomes are in the order of the pushes. It never throws. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}

/** Providers ask for another try after 429 and 5xx, and after nothing else. */
export function failedResponse(
  response: Response,
  reason = `HTTP ${response.status}`,
): PushOutcome {
  if (response.status !== 429 && response.status < 500) return { status: 'refused', reason };
  const seconds = Number(response.headers.get('retry-after'));
  return { status: 'retry', reason, afterMs: seconds > 0 ? Math.min(seconds * SECOND, DAY) : 0 };
}
