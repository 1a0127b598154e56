import { DAY } from '@sticker-trade/core/limits/durations';
import { deleteOldReports } from '../features/moderation/reports';
import { releaseFiles } from '../features/photos/store';
import { transact } from '../platform/db/transact';
import { every, type Handler } from '../platform/jobs/outbox';

export const sweepOldReports: Handler = every('sweep-old-reports', DAY, (context) =>
  transact(context, async (scope) => releaseFiles(scope, await deleteOldReports(scope))),
);
