/** For how many days the server keeps what it deletes by itself. The privacy page quotes these. */
export const KEPT_DAYS = {
  /** Longer than an idempotency key lives, so a repeated upload never names a photo that is gone. */
  unusedPhotos: 8,
  /** Longer than any month, since a month's rows are its quota. */
  scans: 40,
  /** One new duplicate can alert thousands, and by this age it has long been swapped. */
  alerts: 60,
  /** From being resolved, so that someone who does it again can be told from a first time. */
  reports: 180,
} as const;
