import { TransactionRollbackError } from 'drizzle-orm';
import type { TestServer } from './test-server';

/**
 * Serves the requests that `work` makes inside a transaction and then rolls it back, so that many
 * writes can each be tried on the same data.
 */
export async function undone<Result>(
  { context }: TestServer,
  work: () => Promise<Result>,
): Promise<Result> {
  const { db } = context;
  let result!: Result;
  try {
    await db.transaction(async (inside) => {
      context.db = inside;
      result = await work();
      inside.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  } finally {
    context.db = db;
  }
  return result;
}
