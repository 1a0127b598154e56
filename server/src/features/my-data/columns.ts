import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** An export names each column that it takes, so a new one never leaves by accident. */
export function columnsOf<Table, Name extends keyof Table>(
  table: Table,
  ...names: Name[]
): Pick<Table, Name> {
  return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<Table, Name>;
}

/** A photo's name in the archive, or null for no photo. */
export function photoFile(mediaId: SQLWrapper): SQL<string | null> {
  return sql`'photos/' || ${mediaId} || '.jpg'`;
}
