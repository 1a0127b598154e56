import { DAY, HOUR, MINUTE } from './durations';

const KB = 1024;
const MB = 1024 * KB;
const GB = 1024 * MB;

/** Sizes that hold on every plan. */
export const SIZE_LIMITS = {
  jsonBytes: MB,
  listBytes: 200 * KB,
  importBytes: 20 * MB,
  zoneFileBytes: 2 * GB,
  catalogStickers: 2000,
  syncEdits: 2000,
  offerSideStickers: 2000,
  messageLength: 2000,
  priceLength: 30,
  commentLength: 200,
  reportNoteLength: 1000,
  imageBytes: 15 * MB,
  imagePixels: 50_000_000,
  imageSide: 65_535,
  scanStickers: 200,
  photoBytesPerPerson: 2 * GB,
  socketsPerPerson: 10,
} as const;
export type SizeLimit = keyof typeof SIZE_LIMITS;

/** Rates that hold on every plan. */
export const RATE_LIMITS = {
  codesPerAddress: { max: 5, windowMs: HOUR },
  codesPerIp: { max: 600, windowMs: HOUR },
  passkeyAttemptsPerIp: { max: 600, windowMs: HOUR },
  messages: { max: 60, windowMs: MINUTE },
  uploads: { max: 30, windowMs: MINUTE },
  scans: { max: 300, windowMs: HOUR },
  newChats: { max: 30, windowMs: DAY },
  reports: { max: 20, windowMs: DAY },
  storeChecks: { max: 30, windowMs: HOUR },
  zoneChanges: { max: 10, windowMs: DAY },
  exports: { max: 5, windowMs: HOUR },
} as const;
export type RateLimit = keyof typeof RATE_LIMITS;
