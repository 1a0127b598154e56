import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Command } from 'commander';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { readList } from '@sticker-trade/core/lists/read-list';
import { summaryOf } from '@sticker-trade/core/lists/summary';
import { catalogOf } from '../features/catalogs/fragments';
import { OperatorError } from '../platform/operator-error';
import { checkFile, textOf } from '../platform/operator-file';
import type { Cli } from './cli';

/** A pipe has no size to check, so reading stops just past the limit. */
async function readListFile(path: string): Promise<string> {
  const max = SIZE_LIMITS.listBytes;
  await checkFile(path, max);
  const bytes = await buffer(createReadStream(path, { end: max }));
  if (bytes.length > max) throw new OperatorError(`A list can be at most ${max / 1024} KB.`);
  return textOf(bytes);
}

export function addListCommands(program: Command, cli: Cli): void {
  program
    .command('list')
    .description("work with collectors' lists")
    .command('read')
    .description('print, as JSON, what the app would read from a list')
    .argument('<catalog>', "the catalog's id, such as national-teams")
    .argument('<file>', "typed text, another app's export, a QR code's text, or CSV")
    .action(async (id: string, file: string) => {
      const text = await readListFile(cli.path(file));
      await cli.withContext(async (context) => {
        const catalog = await catalogOf(context, id);
        if (!catalog) throw new OperatorError(`There is no catalog ${id}. See: catalog list`);
        cli.write(`${JSON.stringify(summaryOf(readList(text, catalog), catalog), null, 2)}\n`);
      });
    });
}
