import { eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { KEPT_DAYS } from '@sticker-trade/core/limits/retention';
import type { Scope } from '../../platform/context';
import { OperatorError } from '../../platform/operator-error';
import { reportPhotos, reports } from './schema';

export type Report = typeof reports.$inferSelect;

export const isOpen: SQL = isNull(reports.resolvedAt);

export async function readReport({ db }: Scope, id: string): Promise<Report> {
  const [report] = await db.select().from(reports).where(eq(reports.id, id));
  if (!report) throw new OperatorError(`There is no report ${id}.`);
  return report;
}

export async function resolveReport(scope: Scope, id: string, note?: string): Promise<void> {
  const { resolvedAt } = await readReport(scope, id);
  await scope.db
    .update(reports)
    .set({ resolvedAt: resolvedAt ?? scope.now, resolution: note })
    .where(eq(reports.id, id));
}

/** Deletes the reports that were resolved long enough ago, and gives the files that they held. */
export async function deleteOldReports({ db, now }: Scope): Promise<string[]> {
  const isOld = lte(reports.resolvedAt, after(now, -KEPT_DAYS.reports * DAY));
  const old = db.select({ id: reports.id }).from(reports).where(isOld);
  const held = await db.delete(reportPhotos).where(inArray(reportPhotos.reportId, old)).returning();
  await db.delete(reports).where(isOld);
  return held.map(({ path }) => path);
}
