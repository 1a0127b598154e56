import { Command, CommanderError } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { faultCode } from '../platform/log';
import { addBackupCommands } from './backup';
import { addMailCommand } from './mail';
import { addCatalogCommands } from './catalog';
import { Exit, type Cli } from './cli';
import { addListCommands } from './list';
import { addModerationCommands } from './moderation';
import { addProCommands } from './pro';
import { addServeCommands } from './serve';
import { addSqlCommand } from './sql';
import { addZoneCommands } from './zones';

function createProgram(cli: Cli): Command {
  const program = new Command('sticker-trade')
    .description(manifest.description)
    .version(manifest.version)
    .exitOverride()
    .configureOutput({
      writeOut: cli.write,
      writeErr: cli.writeError,
      outputError: (text, write) => write(`${text.trim().replaceAll('\n', ' ')}\n`),
    });
  addServeCommands(program, cli, runCommand);
  addCatalogCommands(program, cli);
  addZoneCommands(program, cli);
  addListCommands(program, cli);
  addSqlCommand(program, cli);
  addProCommands(program, cli);
  addModerationCommands(program, cli);
  addBackupCommands(program, cli);
  addMailCommand(program, cli);
  return program;
}

function explain(error: unknown): string {
  if (['ENOSPC', '53100'].includes(faultCode(error) ?? '')) return 'The disk is full.';
  if (!(error instanceof Error)) return String(error);
  // A failed query's own message is its whole text: the cause says what went wrong.
  return error.name !== 'OperatorError' && error.cause ? explain(error.cause) : error.message;
}

/** Runs one command line, and gives its exit status. */
export async function runCommand(args: string[], cli: Cli): Promise<number> {
  try {
    await createProgram(cli).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (error instanceof Exit) return error.status;
    cli.writeError(`error: ${explain(error)}\n`);
    return 1;
  }
}
