import { and, eq } from 'drizzle-orm';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { withSlots } from '@sticker-trade/core/catalogs/layout';
import type { Context } from '../../platform/context';
import { catalogs, sections, stickers } from './schema';

type CatalogRow = typeof catalogs.$inferSelect;

const latest = new Map<string, { revision: string; catalog: Catalog }>();

async function readCatalog({ db }: Context, row: CatalogRow): Promise<Catalog> {
  const { id, name, provisional } = row;
  const rows = await db
    .select()
    .from(stickers)
    .where(and(eq(stickers.catalogId, id), eq(stickers.retired, false)))
    .orderBy(stickers.sortOrder, stickers.position);
  const named = await db.select().from(sections).where(eq(sections.catalogId, id));
  const names = new Map(named.map((section) => [section.code, section.name]));
  const codes = new Set(rows.map(({ sectionCode }) => sectionCode));
  return {
    id,
    name,
    totalStickers: rows.length,
    provisional,
    sections: [...codes].map((code) => ({ code, name: names.get(code) ?? (code || name) })),
    stickers: withSlots(rows).map(
      ({ sortOrder: _order, retired: _retired, ...sticker }) => sticker,
    ),
  };
}

/** The catalog for a row just read. It is the same object until the catalog changes: never edit it. */
export async function catalogFor(context: Context, row: CatalogRow): Promise<Catalog> {
  const kept = latest.get(row.id);
  if (kept?.revision === row.revision) return kept.catalog;
  const catalog = await readCatalog(context, row);
  latest.set(row.id, { revision: row.revision, catalog });
  return catalog;
}

/** The current catalog, for the price of one small query. */
export async function catalogOf(context: Context, id: string): Promise<Catalog | undefined> {
  const [row] = await context.db.select().from(catalogs).where(eq(catalogs.id, id));
  return row && catalogFor(context, row);
}
