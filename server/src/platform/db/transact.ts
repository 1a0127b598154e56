import type { Context, Scope } from '../context';

/** Runs the work in a transaction, or in a savepoint when the context is already in one. */
export function transact<C extends Context, Result>(
  context: C,
  work: (scope: C & Scope) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => work({ ...context, db, now: context.clock() }));
}
