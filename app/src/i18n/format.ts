import { DAY, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { serverNow } from '@/platform/server-clock';
import { i18n } from './i18n';

/** ISO 8601, epoch milliseconds or a date. */
type Instant = string | number | Date;

function locale(): string {
  return i18n.language === 'es' ? 'es-MX' : 'en-US';
}

export function formatNumber(value: number, decimals = 0): string {
  return value.toLocaleString(locale(), {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

export function formatMoney(amount: number, currency: string): string {
  return amount.toLocaleString(locale(), { style: 'currency', currency });
}

/** Making one costs far more than using it, and a chat formats a time for every message. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** In the device's time zone; by default like "Jun 11, 2026". */
export function formatDate(
  at: Instant,
  parts: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' },
): string {
  const key = JSON.stringify([locale(), parts, new Date().getTimezoneOffset()]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale(), parts);
  dateFormats.set(key, format);
  return format.format(new Date(at));
}

export function formatTime(at: Instant): string {
  return formatDate(at, { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(at: Instant): string {
  return formatDate(at, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "5 min ago", and the date after a week. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAgo(at: Instant): string {
  const elapsed = serverNow() - new Date(at).getTime();
  if (elapsed < MINUTE) return i18n.t('ago.now');
  if (elapsed < HOUR) return i18n.t('ago.minutes', { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return i18n.t('ago.hours', { count: Math.floor(elapsed / HOUR) });
  if (elapsed < 7 * DAY) return i18n.t('ago.days', { count: Math.floor(elapsed / DAY) });
  return formatDate(at);
}
