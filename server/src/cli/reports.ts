import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Command } from 'commander';
import { and, eq, sql } from 'drizzle-orm';
import { isOpen, readReport, resolveReport, type Report } from '../features/moderation/reports';
import { reports } from '../features/moderation/schema';
import { scopeOf, type Scope } from '../platform/context';
import { printOutcome, type Cli } from './cli';
import { findPerson } from './person';
import { quote } from './quote';
import { minuteOf, reportLines } from './report-text';

interface ListOptions {
  all?: boolean;
  about?: string;
}

async function list(scope: Scope, { all, about }: ListOptions): Promise<string> {
  const person = about === undefined ? undefined : await findPerson(scope, about);
  const { id, createdAt, resolvedAt, kind, reason, reportedId } = reports;
  const name = sql<string>`${reports.evidence} ->> 'displayName'`;
  const rows = await scope.db
    .select({ id, createdAt, resolvedAt, kind, reason, reportedId, name })
    .from(reports)
    .where(and(all ? undefined : isOpen, person && eq(reportedId, person.id)))
    .orderBy(createdAt, id);
  const lines = rows.map((row) =>
    [
      row.id,
      minuteOf(row.createdAt),
      row.resolvedAt ? 'resolved' : 'open    ',
      row.kind.padEnd(9),
      row.reason.padEnd(12),
      `${row.reportedId} ${quote(row.name)}`,
    ].join('  '),
  );
  return lines.join('\n') || (all ? 'No reports.' : 'No open reports.');
}

async function savePhotos({ files }: Scope, report: Report, folder?: string): Promise<string[]> {
  const photos = report.evidence.exhibits.flatMap(({ id, photo }) => (photo ? { id, photo } : []));
  if (photos.length === 0) return [];
  if (!folder) return ['', `Photos: ${photos.length}. To see them, add --photos <folder>.`];
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lines = [''];
  for (const { id, photo } of photos) {
    const bytes = await files.get(photo);
    const file = join(folder, `${id}.jpg`);
    if (bytes) await writeFile(file, bytes, { mode: 0o600 });
    lines.push(bytes ? `Saved ${file}` : `The photo store has lost ${photo}`);
  }
  return lines;
}

async function show(scope: Scope, id: string, folder?: string): Promise<string[]> {
  const report = await readReport(scope, id);
  const lines = reportLines(report, {
    reported: await findPerson(scope, report.reportedId),
    reporter: report.reporterId ? await findPerson(scope, report.reporterId) : undefined,
    total: await scope.db.$count(reports, eq(reports.reportedId, report.reportedId)),
  });
  return [...lines, ...(await savePhotos(scope, report, folder))];
}

export function addReportCommands(program: Command, cli: Cli): void {
  const command = program.command('reports').description('read and resolve what people report');
  command
    .command('list')
    .description('list open reports, oldest first')
    .option('--all', 'resolved ones too')
    .option('--about <person>', 'only those about this email address or id')
    .action((options: ListOptions) => printOutcome(cli, (scope) => list(scope, options)));
  command
    .command('show')
    .description('print a report with its evidence')
    .argument('<id>', "the report's id")
    .option('--photos <folder>', 'also save its photos in this folder')
    .action((id: string, { photos }: { photos?: string }) =>
      cli.withContext(async (context) => {
        const lines = await show(scopeOf(context), id, photos && cli.path(photos));
        cli.write(`${lines.join('\n')}\n`);
      }),
    );
  command
    .command('resolve')
    .description('mark reports as dealt with')
    .argument('<ids...>', "the reports' ids")
    .option('--note <text>', 'what you decided, for your own record')
    .action((ids: string[], { note }: { note?: string }) =>
      printOutcome(cli, async (scope) => {
        for (const id of ids) await resolveReport(scope, id, note);
        return `Resolved. Still open: ${await scope.db.$count(reports, isOpen)}.`;
      }),
    );
}
