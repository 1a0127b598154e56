import type { Catalog, Section } from '../catalogs/catalog';
import { sparesOf, statusOf, type Collection } from '../inventory/copies';
import { groupBySection } from '../inventory/sections';

export interface ChecklistWords {
  title: string;
  legend: string;
  sectionName: (section: Section) => string;
}

/** Borders and strokes alone tell the states apart, since printers drop backgrounds. */
const STYLE = `
  @page { margin: 10mm }
  body { font: 9pt sans-serif; margin: 0 }
  h1 { font-size: 15pt; margin: 0 }
  section { display: flex; gap: 2mm; margin-top: 1mm; break-inside: avoid }
  h2 { flex: 0 0 28mm; font-size: 8pt; margin: 1mm 0 0 }
  ul { display: flex; flex-wrap: wrap; gap: .5mm; margin: 0; padding: 0; list-style: none }
  li { box-sizing: border-box; min-width: 7.2mm; height: 7.2mm; padding: .4mm; border: .3mm solid; border-radius: 1mm; font-size: 8pt; line-height: 3mm; text-align: center }
  .missing { font-weight: bold }
  .owned, .duplicate { border: .1mm dotted }
  small { display: block; font-weight: bold }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A page to print, with a box for each sticker. */
export function writeChecklist(
  catalog: Catalog,
  collection: Collection,
  words: ChecklistWords,
): string {
  const sections = groupBySection(catalog).map(({ section, stickers }) => {
    const boxes = stickers.map(({ id, number }) => {
      const copies = collection.get(id) ?? 0;
      const short = number.startsWith(`${section.code} `)
        ? number.slice(section.code.length + 1)
        : number;
      const mark = copies > 1 ? `+${sparesOf(copies)}` : '✓'.repeat(copies);
      return `<li class="${statusOf(copies)}">${escapeHtml(short)}<small>${mark}</small></li>`;
    });
    return `<section><h2>${escapeHtml(words.sectionName(section))}</h2><ul>${boxes.join('')}</ul></section>`;
  });
  const title = escapeHtml(words.title);
  return `<!doctype html><html><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body><h1>${title}</h1><p>${escapeHtml(words.legend)}</p>${sections.join('')}</body></html>`;
}
