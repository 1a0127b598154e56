import { SECOND } from '@sticker-trade/core/limits/durations';
import { deviceStorage } from './storage';

const KEY = 'clock-offset';

let offsetMs = 0;

/** The device's time in epoch milliseconds, corrected by its last known offset from the server. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/** Takes the offset from a reply that has just arrived. */
export function noteServerTime(serverTimeMs: number): void {
  const previous = offsetMs;
  offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - previous) > SECOND) {
    deviceStorage.setItem(KEY, String(offsetMs)).catch(console.warn);
  }
}

export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await deviceStorage.getItem(KEY));
}
