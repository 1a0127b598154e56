import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../platform/db/database';

/** Each of our tables, with the quoted list of the columns that it stores rather than computes. */
export async function storedColumns(db: Db): Promise<Map<string, string>> {
  const tables = await queryRows<{ name: string; columns: string }>(
    db,
    sql`select c.relname as name, string_agg(quote_ident(a.attname), ', ' order by a.attnum) as columns
      from pg_class c join pg_attribute a on a.attrelid = c.oid
      where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
        and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
      group by c.relname order by c.relname`,
  );
  return new Map(tables.map(({ name, columns }) => [name, columns]));
}
