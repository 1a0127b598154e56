import type { Clock } from './clock';
import type { Bus } from './db/bus';
import type { Db } from './db/database';
import type { FileStore } from './files/file-store';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { Settings } from './settings';

/** The outside world, as one process sees it. */
export interface Context {
  db: Db;
  bus: Bus;
  clock: Clock;
  settings: Settings;
  files: FileStore;
  mailer: Mailer;
  log: Log;
  /** The signing key that every process on this database shares. */
  secret: Buffer;
}

/** One unit of work, at one instant. Inside a transaction, `db` is that transaction. */
export interface Scope extends Context {
  now: Date;
}

/** A unit of work for a signed-in person. */
export interface Caller extends Scope {
  userId: string;
  signInId: string;
}

/** Runs the one transaction that ends a request's slow work, and gives its answer. */
export type Commit<Result> = (work: (caller: Caller) => Promise<Result>) => Promise<Result>;

/** A scope for reads, outside any transaction. */
export function scopeOf<C extends Context>(context: C): C & Scope {
  return { ...context, now: context.clock() };
}
