import { sql, type SQL } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { queryRows, type Db } from '../../platform/db/database';

// A backup's rows fit the tables of its own day. A restore therefore rebuilds those tables, fills
// them, and then lets the later migrations carry the data forward, as they would on a live server.

const OURS = sql`'public'::regnamespace`;

async function statementsOf(db: Db, query: SQL): Promise<string[]> {
  return (await queryRows<{ statement: string }>(db, query)).map(({ statement }) => statement);
}

async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await db.execute(sql.raw(statement));
}

export async function dropEverything(db: Db): Promise<void> {
  const drops = await statementsOf(
    db,
    sql`select format('drop table if exists %I cascade', relname) as statement
      from pg_class where relnamespace = ${OURS} and relkind = 'r'
      union all
      select format('drop function if exists %s cascade', p.oid::regprocedure)
      from pg_proc p where pronamespace = ${OURS}
        and not exists (select from pg_depend where objid = p.oid and deptype = 'e')`,
  );
  await runAll(db, [...drops, 'delete from drizzle.__drizzle_migrations']);
}

export async function applyMigrations(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const { sql: statements, hash, folderMillis } of migrations) {
    await runAll(db, statements);
    await db.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}

/**
 * Lifts foreign keys and triggers, so that rows can arrive in any order and unchanged. The returned
 * function puts them back, which checks every reference, and moves sequences past the loaded ids.
 */
export async function suspendRules(db: Db): Promise<() => Promise<void>> {
  const foreignKeys = sql`from pg_constraint where connamespace = ${OURS} and contype = 'f'`;
  const triggers = (action: string): SQL =>
    sql`select format('alter table %I %s trigger user', relname, ${action}::text) as statement
      from pg_class where relnamespace = ${OURS} and relkind = 'r'`;
  const restore = await statementsOf(
    db,
    sql`select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as statement ${foreignKeys}
      union all ${triggers('enable')}
      union all
      select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name)
      from information_schema.columns,
        pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) sequence
      where table_schema = 'public' and sequence is not null`,
  );
  const suspend = await statementsOf(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as statement ${foreignKeys}
      union all ${triggers('disable')}`,
  );
  await runAll(db, suspend);
  return () => runAll(db, restore);
}
