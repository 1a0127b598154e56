import type { Catalog, Section, Sticker } from '../catalogs/catalog';

export interface SectionGroup {
  section: Section;
  stickers: Sticker[];
}

/** The stickers under their sections, in album order. Sections with none of them are left out. */
export function groupBySection(
  catalog: Catalog,
  stickers: readonly Sticker[] = catalog.stickers,
): SectionGroup[] {
  const wanted = new Set(stickers.map(({ id }) => id));
  const groups = new Map<string, SectionGroup>(
    catalog.sections.map((section) => [section.code, { section, stickers: [] }]),
  );
  for (const sticker of catalog.stickers) {
    if (!wanted.has(sticker.id)) continue;
    const code = sticker.sectionCode;
    const group = groups.get(code) ?? { section: { code, name: code }, stickers: [] };
    groups.set(code, group);
    group.stickers.push(sticker);
  }
  return [...groups.values()].filter((group) => group.stickers.length > 0);
}
