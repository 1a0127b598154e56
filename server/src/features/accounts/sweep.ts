import { lte } from 'drizzle-orm';
import { HOUR } from '@sticker-trade/core/limits/durations';
import { every, type Handler } from '../../platform/jobs/outbox';
import { emailCodes, passkeyChallenges } from './schema';

export const sweepExpiredCodes: Handler = every(
  'sweep-expired-codes',
  HOUR,
  async ({ db, now }) => {
    await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
    await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now));
  },
);
