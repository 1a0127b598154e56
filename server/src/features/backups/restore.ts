import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { ne, notInArray, or, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { extract } from 'tar-stream';
import * as v from 'valibot';
import { STARTER_CATALOGS } from '@sticker-trade/core/catalogs/starters';
import type { Context } from '../../platform/context';
import { migrationsFolder, type Db } from '../../platform/db/database';
import { OperatorError } from '../../platform/operator-error';
import { users } from '../accounts/schema';
import { stickers } from '../catalogs/schema';
import {
  MANIFEST,
  manifestSchema,
  PHOTO_ENTRY,
  TABLE_ENTRY,
  type Manifest,
  type Totals,
} from './format';
import { applyMigrations, dropEverything, suspendRules } from './rebuild';
import { storedColumns } from './tables';

interface Entry {
  name: string;
  content: Buffer;
}

function notABackup(file: string, cause: string): OperatorError {
  return new OperatorError(`${file} is not a whole backup (${cause}). Nothing was changed.`);
}

/** Ends only after gzip's checksum has held, so a damaged archive cannot be committed. */
async function* entriesOf(file: string): AsyncGenerator<Entry> {
  const archive = extract();
  pipeline(createReadStream(file), createGunzip(), archive, () => undefined);
  try {
    for await (const entry of archive)
      yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw notABackup(file, (error as Error).message);
  }
}

async function readManifest(file: string, entries: AsyncGenerator<Entry>): Promise<Manifest> {
  const first = await entries.next();
  const text = !first.done && first.value.name === MANIFEST ? first.value.content.toString() : '';
  const manifest = v.safeParse(v.pipe(v.string(), v.parseJson(), manifestSchema), text);
  if (!manifest.success) throw notABackup(file, 'it has no manifest');
  return manifest.output;
}

/** A server that was only started holds nothing but its bundled zones and starter catalogs. */
async function refuseIfUsed(db: Db): Promise<void> {
  await db.execute(sql`lock table ${users}`);
  const starters = STARTER_CATALOGS.map(({ id }) => id);
  const imported = or(ne(stickers.playerName, ''), notInArray(stickers.catalogId, starters));
  if ((await db.$count(users)) + (await db.$count(stickers, imported)) > 0) {
    throw new OperatorError(
      'The target already has data. Restore into an empty DATA_DIR or database.',
    );
  }
}

/** All or nothing: one transaction, and the photos that it added are removed if it fails. */
export async function restoreBackup(
  { db: database, files }: Context,
  file: string,
): Promise<Totals> {
  const entries = entriesOf(file);
  const { migrations: known } = await readManifest(file, entries);
  const migrations = readMigrationFiles({ migrationsFolder: migrationsFolder() });
  if (known > migrations.length) {
    throw new OperatorError(`${file} is from a newer version of sticker-trade. Upgrade first.`);
  }

  const added: string[] = [];
  let photos = 0;
  let rows = 0;
  try {
    await database.transaction(async (db) => {
      await refuseIfUsed(db);
      await dropEverything(db);
      await applyMigrations(db, migrations.slice(0, known));
      const resumeRules = await suspendRules(db);
      const tables = await storedColumns(db);
      for await (const { name, content } of entries) {
        const photo = PHOTO_ENTRY.exec(name)?.[1];
        const table = TABLE_ENTRY.exec(name)?.[1] ?? '';
        const columns = tables.get(table);
        if (photo) {
          photos += 1;
          // A store that another database still uses has it already, and a failure must leave it.
          if (await files.get(photo)) continue;
          added.push(photo);
          await files.put(photo, content);
        } else if (columns) rows += await insertRows(db, table, columns, content.toString());
        else throw notABackup(file, `it holds ${JSON.stringify(name)}`);
      }
      await resumeRules();
      await applyMigrations(db, migrations.slice(known));
    });
  } catch (error) {
    for (const photo of added) await files.remove(photo);
    throw error;
  }
  await database.execute(sql`analyze`);
  return { rows, photos };
}

async function insertRows(db: Db, table: string, columns: string, json: string): Promise<number> {
  const [name, list] = [sql.identifier(table), sql.raw(columns)];
  const result = (await db.execute(sql`insert into ${name} (${list}) overriding system value
    select ${list} from json_populate_recordset(null::${name}, ${json}::text::json)`)) as {
    rowCount?: number;
    affectedRows?: number;
  };
  return result.rowCount ?? result.affectedRows ?? 0;
}
