import type { Context, Scope } from '../platform/context';
import { transact } from '../platform/db/transact';

/** What a command may touch. It runs in its own process, or inside the server that has the data. */
export interface Cli {
  /** Writes to standard output, adding no line end. */
  write: (text: string) => void;
  /** Writes to standard error, adding no line end. */
  writeError: (text: string) => void;
  /** A file that the operator named, resolved from where they typed the command. */
  path: (file: string) => string;
  /** Runs the work on the prepared database. Do everything with an effect inside it. */
  withContext: (work: (context: Context) => Promise<void>) => Promise<void>;
}

/** Runs the work in one transaction, and prints what it says once that has committed. */
export function printOutcome(cli: Cli, work: (scope: Scope) => Promise<string>): Promise<void> {
  return cli.withContext(async (context) => cli.write(`${await transact(context, work)}\n`));
}

/** The command has said all it has to say, and ends with this status. */
export class Exit extends Error {
  constructor(readonly status: number) {
    super(`Exit with status ${status}`);
  }
}
