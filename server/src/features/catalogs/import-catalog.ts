import { eq, getTableColumns, sql } from 'drizzle-orm';
import { changesOf, type Changes } from '@sticker-trade/core/catalogs/changes';
import type { Checklist } from '@sticker-trade/core/catalogs/checklist';
import {
  revise,
  type Permissions,
  type Revision,
  type StoredCatalog,
} from '@sticker-trade/core/catalogs/revise';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { OperatorError } from '../../platform/operator-error';
import { refuseFaults } from '../../platform/operator-file';
import { catalogs, sections, stickers } from './schema';

export interface ImportOptions extends Permissions {
  name?: string;
  dryRun?: boolean;
}

export interface ImportResult extends Changes {
  created: boolean;
  total: number;
}

const CATALOG_ID = /^[a-z\d][\w-]{0,59}$/i;
/** With more unknown numbers than this, a few typing mistakes no longer explain them. */
const SHARE_OF_ANOTHER_EDITION = 0.05;

function refuseUnknown(id: string, { unknown }: Revision, total: number): never {
  const cure =
    unknown.length > Math.max(20, total * SHARE_OF_ANOTHER_EDITION)
      ? 'It looks like another edition: import it under a new id, or pass --add.'
      : 'Correct them, or pass --add if they are new stickers.';
  return refuseFaults(
    `${id} does not have ${unknown.length} of the file's ${total} numbers. ${cure}`,
    unknown.map(({ line, number }) => `Row ${line}: unknown number ${number}`),
  );
}

/** A slip in an id would put a second album in every collector's picker. */
function checkNewId(id: string, others: readonly { id: string }[]): void {
  if (!CATALOG_ID.test(id))
    throw new OperatorError('A catalog id takes letters, digits and hyphens, as in liga-mx-2026.');
  const bare = (text: string): string => text.toLowerCase().replace(/[_-]|s$/g, '');
  const alike = others.find((other) => bare(other.id) === bare(id));
  if (alike)
    throw new OperatorError(`Did you mean ${alike.id}? A new catalog needs a more distinct id.`);
}

async function readStored(db: Db, id: string): Promise<StoredCatalog> {
  const { sortOrder, position, catalogId } = stickers;
  return {
    id,
    stickers: await db
      .select()
      .from(stickers)
      .where(eq(catalogId, id))
      .orderBy(sortOrder, position),
    sections: await db.select().from(sections).where(eq(sections.catalogId, id)),
  };
}

async function store(db: Db, id: string, revision: Revision): Promise<void> {
  const {
    id: _id,
    catalogId: _catalog,
    position: _position,
    ...editable
  } = getTableColumns(stickers);
  const set = Object.fromEntries(
    Object.entries(editable).map(([field, column]) => [
      field,
      sql.raw(`excluded.${column.name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`),
    ]),
  );
  // A statement takes 65,535 parameters, and the embedded database half as many.
  for (let from = 0; from < revision.stickers.length; from += 1000) {
    const batch = revision.stickers.slice(from, from + 1000);
    await db.insert(stickers).values(batch).onConflictDoUpdate({ target: stickers.id, set });
  }
  if (revision.sections.length === 0) return;
  await db
    .insert(sections)
    .values(revision.sections.map((section) => ({ ...section, catalogId: id })))
    .onConflictDoUpdate({
      target: [sections.catalogId, sections.code],
      set: { name: sql`excluded.name` },
    });
}

/** Creates or updates a catalog, whole or not at all. */
export function importCatalog(
  context: Context,
  id: string,
  { rows, faults }: Checklist,
  options: ImportOptions,
): Promise<ImportResult> {
  return context.db.transaction(async (db) => {
    // Every change to stickers renews all catalogs, so all are locked, and in one order.
    const all = await db.select().from(catalogs).orderBy(catalogs.id).for('no key update');
    const existing = all.find((catalog) => catalog.id === id);
    if (!existing) checkNewId(id, all);
    if (faults.length > 0) refuseFaults('The file has faults.', faults);
    const stored = await readStored(db, id);
    const revision = revise(stored, rows, { ...options, add: options.add ?? !existing });
    if (revision.unknown.length > 0) refuseUnknown(id, revision, rows.length);
    if (revision.faults.length > 0) refuseFaults('The file has faults.', revision.faults);

    const changes = changesOf(stored, revision);
    const total = revision.stickers.filter(({ retired }) => !retired).length;
    const isWholeChecklist = rows.length === total && changes.lines.length > 0;
    const provisional = (existing?.provisional ?? false) && !isWholeChecklist;
    const name = options.name?.trim() || (existing?.name ?? id);
    if (existing && name !== existing.name) changes.lines.push(`~ name: ${JSON.stringify(name)}`);
    if (!options.dryRun && changes.lines.length > 0) {
      await db
        .insert(catalogs)
        .values({ id, name })
        .onConflictDoUpdate({ target: catalogs.id, set: { name, provisional } });
      await store(db, id, revision);
    }
    return { ...changes, created: !existing, total };
  });
}
