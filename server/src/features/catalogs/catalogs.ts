import type { CatalogSummary } from '@sticker-trade/core/catalogs/catalog';
import { STARTER_CATALOGS } from '@sticker-trade/core/catalogs/starters';
import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { catalogs, sections, stickers } from './schema';

/** Adds each starter that is absent. One that is there is the operator's, and is left alone. */
export async function seedCatalogs({ db }: Context, starters = STARTER_CATALOGS): Promise<void> {
  await db.transaction(async (tx) => {
    for (const starter of starters) {
      const { id, name, provisional } = starter;
      const added = await tx
        .insert(catalogs)
        .values({ id, name, provisional })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0) continue;
      await tx.insert(sections).values(starter.sections.map((s) => ({ ...s, catalogId: id })));
      await tx
        .insert(stickers)
        .values(starter.stickers.map((s) => ({ ...s, sortOrder: s.position })));
    }
  });
}

/** The starters in their own order, then the operator's catalogs by name. */
export async function listCatalogs({ db }: Context): Promise<CatalogSummary[]> {
  const { id, name, provisional } = catalogs;
  const rows = await db
    .select({ id, name, totalStickers: count(stickers.id), provisional })
    .from(catalogs)
    .leftJoin(stickers, and(eq(stickers.catalogId, id), eq(stickers.retired, false)))
    .groupBy(id)
    .orderBy(name, id);
  const starters = STARTER_CATALOGS.flatMap((starter) => rows.filter((r) => r.id === starter.id));
  return [...new Set([...starters, ...rows])];
}
