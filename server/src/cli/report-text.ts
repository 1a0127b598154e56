import type { User } from '../features/accounts/fragments';
import type { Report } from '../features/moderation/reports';
import type { Exhibit } from '../features/moderation/schema';
import { quote } from './quote';

export function minuteOf(at: Date | string): string {
  return `${new Date(at).toISOString().slice(0, 16)}Z`;
}

export function personLine({ id, email, displayName, suspendedAt, deletedAt }: User): string {
  if (deletedAt) return `${id}  deleted ${minuteOf(deletedAt)}`;
  const standing = suspendedAt ? `  suspended ${minuteOf(suspendedAt)}` : '';
  return `${id}  ${quote(displayName)}  ${email ?? ''}${standing}`;
}

function exhibitLines({ kind, id, by, at, text, photo }: Exhibit, subjectId: string): string[] {
  const mark = id === subjectId ? '>' : ' ';
  return [
    `${mark} ${minuteOf(at)}  ${by}  ${kind} ${id}${photo ? '  with a photo' : ''}`,
    `    ${quote(text)}`,
  ];
}

interface Parties {
  reported: User;
  reporter: User | undefined;
  /** How many reports there are about the same person, this one included. */
  total: number;
}

export function reportLines(report: Report, { reported, reporter, total }: Parties): string[] {
  const { evidence, resolvedAt, subjectId } = report;
  const facts = {
    Report: `${report.id}  ${minuteOf(report.createdAt)}`,
    Status: resolvedAt ? `resolved ${minuteOf(resolvedAt)}  ${quote(report.resolution)}` : 'open',
    Subject: `${report.kind} ${subjectId}`,
    Reason: `${report.reason}  ${quote(report.note)}`,
    Reporter: reporter ? personLine(reporter) : 'deleted',
    Reported: personLine(reported),
    'Then as': `${quote(evidence.displayName)} in ${quote(evidence.zoneLabel)}`,
    Reports: `${total} about this person`,
  };
  return [
    ...Object.entries(facts).map(([label, fact]) => label.padEnd(10) + fact),
    ...(evidence.exhibits.length > 0 ? [''] : []),
    ...evidence.exhibits.flatMap((exhibit) => exhibitLines(exhibit, subjectId)),
  ];
}
