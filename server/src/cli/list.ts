import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Command } from 'commander';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { readList } from '@sticker-trade/core/lists/read-list';
import { summaryOf } from '@sticker-trade/core/lists/summary';
import { catalogOf } from '../features/catalogs/fragments';
import { OperatorError } from '../platform/operator-error';
import type { Cli } from './cli';

async function readListFile(path: string): Promise<string> {
  const max = SIZE_LIMITS.listBytes;
  const bytes = await buffer((await open(path)).createReadStream({ end: max }));
  if (bytes.length > max) throw new OperatorError(`A list can be at most ${max / 1024} KB.`);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`${path} is not UTF-8 text. Save it as text or CSV, in UTF-8.`);
  }
}

export function addListCommands(program: Command, cli: Cli): void {
  program
    .command('list')
    .description("Work with collectors' lists")
    .command('read')
    .description('Print, as JSON, what the app would read from a list')
    .argument('<catalog>', "the catalog's id, such as national-teams")
    .argument('<file>', "typed text, another app's export, a QR code's text, or CSV")
    .action(async (id: string, file: string) => {
      const text = await readListFile(cli.path(file));
      await cli.withContext(async (context) => {
        const catalog = await catalogOf(context, id);
        if (!catalog) throw new OperatorError(`There is no catalog "${id}".`);
        cli.write(`${JSON.stringify(summaryOf(readList(text, catalog), catalog), null, 2)}\n`);
      });
    });
}
