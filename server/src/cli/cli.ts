import type { Context } from '../platform/context';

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

/** The command has said all it has to say, and ends with this status. */
export class Exit extends Error {
  constructor(readonly status: number) {
    super(`Exit with status ${status}`);
  }
}
