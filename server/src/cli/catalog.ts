import { InvalidArgumentError, type Command } from 'commander';
import { writeChecklist } from '@sticker-trade/core/catalogs/checklist';
import {
  CHECKLIST_COLUMNS,
  type ColumnNames,
} from '@sticker-trade/core/catalogs/checklist-columns';
import { listCatalogs } from '../features/catalogs/catalogs';
import { readChecklistFile, type FileOptions } from '../features/catalogs/checklist-file';
import { catalogOf } from '../features/catalogs/fragments';
import { importCatalog, type ImportOptions } from '../features/catalogs/import-catalog';
import { OperatorError } from '../platform/operator-error';
import type { Cli } from './cli';

function parseColumns(pairs: string): ColumnNames {
  return Object.fromEntries(
    pairs.split(',').map((pair) => {
      const [name = '', header = ''] = pair.split('=').map((side) => side.trim());
      const column = CHECKLIST_COLUMNS.find((known) => known.toLowerCase() === name.toLowerCase());
      if (column && header) return [column, header];
      throw new InvalidArgumentError(
        `Write column=header, for any of ${CHECKLIST_COLUMNS.join(', ')}.`,
      );
    }),
  );
}

function addImport(catalog: Command, cli: Cli): void {
  catalog
    .command('import')
    .description('create or update a catalog from CSV, TSV or xlsx, whole or not at all')
    .argument('<id>', 'such as national-teams; a new id creates a catalog')
    .argument('<file>', `with the columns ${CHECKLIST_COLUMNS.join(', ')}; only number is needed`)
    .option('--name <name>', 'the name that collectors see')
    .option('--columns <pairs>', 'map other headers, as in number=id,playerName=name', parseColumns)
    .option('--sheet <name>', 'the sheet to read, when a workbook has several checklists')
    .option('--add', 'add the numbers that the catalog lacks, and bring back retired ones')
    .option('--retire', 'retire the stickers that the file lacks; their counts are kept')
    .option('--reorder', "put the album in the file's order")
    .option('--dry-run', 'show the changes without making them')
    .action((id: string, file: string, options: ImportOptions & FileOptions) =>
      cli.withContext(async (context) => {
        const checklist = await readChecklistFile(cli.path(file), options);
        const result = await importCatalog(context, id, checklist, options);
        const { lines, added, changed, retired, total } = result;
        const ignored = checklist.ignoredHeaders.join(', ');
        const verb = options.dryRun ? 'Dry run of' : result.created ? 'Created' : 'Updated';
        const report = [
          ...lines,
          ...(ignored ? [`Columns not read (see --columns): ${ignored}`] : []),
          `${verb} ${id}: ${added} added, ${changed} changed, ${retired} retired, ${total} stickers in all.`,
        ];
        cli.write(`${report.join('\n')}\n`);
      }),
    );
}

export function addCatalogCommands(program: Command, cli: Cli): void {
  const catalog = program.command('catalog').description('load and inspect sticker catalogs');
  addImport(catalog, cli);
  catalog
    .command('export')
    .description('print a catalog as CSV that import reads back')
    .argument('<id>')
    .action((id: string) =>
      cli.withContext(async (context) => {
        const found = await catalogOf(context, id);
        if (!found) throw new OperatorError(`There is no catalog ${id}. See: catalog list`);
        cli.write(writeChecklist(found));
      }),
    );
  catalog
    .command('list')
    .description('list the catalogs')
    .action(() =>
      cli.withContext(async (context) => {
        for (const { id, name, totalStickers, provisional } of await listCatalogs(context)) {
          const note = provisional ? ' (provisional numbering)' : '';
          cli.write(`${id.padEnd(24)} ${String(totalStickers).padStart(4)}  ${name}${note}\n`);
        }
      }),
    );
}
