import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const PAGE_SIZE = 50;

interface Paging {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than a page holds, which tells whether another follows. */
  limit: number;
}

/** The clauses of one page of rows, newest first. A row added meanwhile shifts no later page. */
export function newestFirst(at: SQLWrapper, id: SQLWrapper, cursor?: string): Paging {
  const [ms, lastId] = cursor?.split('.') ?? [];
  const lastAt = sql`timestamptz 'epoch' + ${ms}::bigint * interval '1 millisecond'`;
  return {
    where: cursor ? sql`(${at}, ${id}) < (${lastAt}, ${lastId})` : undefined,
    orderBy: [desc(at), desc(id)],
    limit: PAGE_SIZE + 1,
  };
}

export function pageOf<Row>(
  fetched: readonly Row[],
  keyOf: (row: Row) => [at: Date, id: string],
): { rows: Row[]; next: string | null } {
  const rows = fetched.slice(0, PAGE_SIZE);
  const last = rows.at(-1);
  if (!last || fetched.length === rows.length) return { rows, next: null };
  const [at, id] = keyOf(last);
  return { rows, next: `${at.getTime()}.${id}` };
}
