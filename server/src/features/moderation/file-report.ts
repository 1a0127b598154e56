import { inArray } from 'drizzle-orm';
import type { Collector } from '@sticker-trade/core/accounts/profile';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import type { NewReport } from '@sticker-trade/core/moderation/report';
import type { Caller } from '../../platform/context';
import { newId } from '../../platform/ids';
import { spendRate } from '../../platform/rates';
import { collectorsById, lockUsers } from '../accounts/fragments';
import { media } from '../photos/schema';
import { GATHER } from './evidence';
import { tellOperator } from './report-mail';
import { reportPhotos, reports, type Exhibit } from './schema';

/** The lock makes a photo's removal wait until it can see that the file is held. */
async function holdPhotos({ db }: Caller, reportId: string, exhibits: Exhibit[]): Promise<void> {
  const paths = exhibits.flatMap(({ photo }) => photo ?? []);
  const stored = await db
    .select({ path: media.path })
    .from(media)
    .where(inArray(media.path, paths))
    .for('key share');
  if (stored.length === 0) return;
  await db.insert(reportPhotos).values(stored.map(({ path }) => ({ path, reportId })));
}

export async function fileReport(
  caller: Caller,
  report: NewReport,
): Promise<{ id: string; reported: Collector }> {
  const { db, now, userId } = caller;
  const { kind, id: subjectId, reason, note } = report;
  const { reportedId } = await GATHER[kind](caller, subjectId);
  if (reportedId === userId) refuse({ code: 'not-found' });
  await lockUsers(caller, [userId, reportedId]);
  await spendRate(caller, 'reports', userId);

  const { exhibits } = await GATHER[kind](caller, subjectId);
  const people = await collectorsById(caller, [reportedId]);
  const reported = found(people.get(reportedId));
  const id = newId();
  await db.insert(reports).values({
    id,
    reporterId: userId,
    reportedId,
    kind,
    subjectId,
    reason,
    note,
    evidence: { displayName: reported.displayName, zoneLabel: reported.zoneLabel, exhibits },
    createdAt: now,
  });
  await holdPhotos(caller, id, exhibits);
  await tellOperator(caller, id);
  return { id, reported };
}
