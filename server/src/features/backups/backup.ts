import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { eq, getTableName, sql } from 'drizzle-orm';
import { pack } from 'tar-stream';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import type { Context } from '../../platform/context';
import { only, queryRows, type Db } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { OperatorError } from '../../platform/operator-error';
import { keptFiles } from '../photos/fragments';
import { MANIFEST, type Manifest, type Totals } from './format';
import { runningBackups } from './schema';
import { storedColumns } from './tables';

const BATCH_ROWS = 5000;

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

export interface BackupResult extends Totals {
  /** Photos that the database names and the store does not have. */
  lostPhotos: string[];
}

/** Writes the database and its photos as they were at one instant. The file appears only when whole. */
export async function writeBackup(context: Context, file: string): Promise<BackupResult> {
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const id = newId();
  const draft = `${file}.${id}.part`;
  const archive = pack();
  const output = createWriteStream(draft, { mode: 0o600, flush: true });
  const written = pipeline(archive, createGzip({ level: 3 }), output);
  const broken = new Promise<never>((_, reject) => void written.catch(reject));
  broken.catch(() => undefined);
  const add: AddEntry = (name, content) =>
    Promise.race([
      broken,
      new Promise<void>((done) =>
        archive.entry({ name }, content, () => done()).on('error', () => undefined),
      ),
    ]);

  try {
    await context.db.insert(runningBackups).values({ id, until: after(context.clock(), DAY) });
    const result = await addEverything(context, add);
    archive.finalize();
    await written;
    await rename(draft, file);
    return result;
  } finally {
    archive.destroy();
    await Promise.allSettled([written]);
    await rm(draft, { force: true });
    await context.db.delete(runningBackups).where(eq(runningBackups.id, id));
  }
}

async function addEverything({ db, files, clock }: Context, add: AddEntry): Promise<BackupResult> {
  const { rows, paths } = await db.transaction(
    async (snapshot) => {
      const migrations = only(
        await queryRows<{ count: number }>(
          snapshot,
          sql`select count(*)::int from drizzle.__drizzle_migrations`,
        ),
      ).count;
      const manifest: Manifest = {
        product: 'sticker-trade',
        migrations,
        createdAt: clock().toISOString(),
      };
      await add(MANIFEST, JSON.stringify(manifest));
      return {
        rows: await addTables(snapshot, add),
        paths: await snapshot.select().from(keptFiles),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

  // Photos never change, so they are read after the snapshot has let the database go.
  const lostPhotos: string[] = [];
  for (const { path } of paths) {
    const bytes = await files.get(path);
    if (bytes) await add(`photos/${path}`, bytes);
    else lostPhotos.push(path);
  }
  return { rows, photos: paths.length - lostPhotos.length, lostPhotos };
}

async function addTables(db: Db, add: AddEntry): Promise<number> {
  let total = 0;
  for (const [table, columns] of await storedColumns(db)) {
    if (table === getTableName(runningBackups)) continue;
    await db.execute(sql`declare backup no scroll cursor for
      select row_to_json(stored)::text as json
      from (select ${sql.raw(columns)} from ${sql.identifier(table)}) stored`);
    for (let batch = 0; ; batch++) {
      const rows = await queryRows<{ json: string }>(
        db,
        sql.raw(`fetch ${BATCH_ROWS} from backup`),
      );
      if (rows.length === 0) break;
      await add(`tables/${table}/${batch}.json`, `[${rows.map(({ json }) => json).join(',')}]`);
      total += rows.length;
    }
    await db.execute(sql`close backup`);
  }
  return total;
}
