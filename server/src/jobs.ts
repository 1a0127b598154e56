import { sweepExpiredCodes } from './features/accounts/sweep';
import { announceDuplicates } from './features/alerts/new-duplicates';
import { pushHandlers } from './features/alerts/push-queue';
import { sweepOldAlerts } from './features/alerts/sweep';
import { mailUnread } from './features/alerts/unread-mail';
import { confirmStoreCustomers } from './features/billing/revenuecat-billing';
import { sweepDeadLeases } from './features/chats/socket-leases';
import { sweepEditAnswers } from './features/inventory/edit-answers';
import { mailReport } from './features/moderation/report-mail';
import { removePhotoFiles } from './features/photos/store';
import { sweepUnusedPhotos } from './features/photos/sweep';
import { sweepOldScans } from './features/scans/sweep';
import { sweepOldReports } from './flows/sweep-reports';
import { keepUpEmbedded } from './platform/db/upkeep';
import type { Handler } from './platform/jobs/outbox';
import { sweepExpiredRows } from './platform/sweep';

/** Every kind of background work. */
export function createHandlers(): Handler[] {
  return [
    keepUpEmbedded,
    sweepExpiredRows,
    sweepEditAnswers,
    sweepDeadLeases,
    sweepOldScans,
    sweepUnusedPhotos,
    removePhotoFiles,
    sweepExpiredCodes,
    confirmStoreCustomers,
    announceDuplicates,
    mailUnread,
    mailReport,
    sweepOldReports,
    sweepOldAlerts,
    ...pushHandlers,
  ];
}
