import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import { operatorOf } from '../../platform/operator';
import { reports } from './schema';

const MAIL_REPORT = defineJob<{ reportId: string }>('mail-report');

export function tellOperator(scope: Scope, reportId: string): Promise<void> {
  return enqueue(scope, MAIL_REPORT, { reportId });
}

/** The evidence stays on the server, where it is deleted in time: a mailbox would keep it for ever. */
async function mail(scope: Scope, { reportId }: { reportId: string }): Promise<void> {
  const [report] = await scope.db.select().from(reports).where(eq(reports.id, reportId));
  if (!report) return;
  const to = operatorOf(scope.settings).email;
  if (!to) return scope.log.warn({ reportId }, 'a report came in, and OPERATOR_EMAIL is not set');

  const { kind, reason, reportedId } = report;
  const total = await scope.db.$count(reports, eq(reports.reportedId, reportedId));
  await scope.mailer.send({
    to,
    subject: `Report ${reportId}: ${kind}, ${reason}`,
    text: [
      `A ${kind} was reported. Reason: ${reason}.`,
      `Reports about ${reportedId} so far: ${total}.`,
      `Read it, with its evidence:\n  sticker-trade reports show ${reportId}\n`,
    ].join('\n\n'),
  });
}

/** The waits double, so these retries outlast a mail server that is down for a weekend. */
export const mailReport: Handler = handle(MAIL_REPORT, mail, { retries: 15 });
