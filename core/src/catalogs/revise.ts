/** Works out what a checklist changes. A sticker that exists keeps its id, position and spelling. */
import { SIZE_LIMITS } from '../limits/limits';
import type { Section, Sticker } from './catalog';
import type { ChecklistRow } from './checklist';
import { PAGE_COLUMNS, withSlots, type OptionalSlot, type Slot } from './layout';
import { reviseSections } from './revise-sections';
import { numberKey } from './sticker-number';

export type StoredSticker = Omit<Sticker, keyof Slot> &
  OptionalSlot & { sortOrder: number; retired: boolean };

export interface StoredCatalog {
  id: string;
  /** In album order, the retired ones too. */
  stickers: readonly StoredSticker[];
  sections: readonly Section[];
}

export interface Permissions {
  add?: boolean;
  retire?: boolean;
  reorder?: boolean;
}

export interface Revision {
  /** Every sticker as it will be, in album order. */
  stickers: StoredSticker[];
  sections: Section[];
  unknown: ChecklistRow[];
  faults: string[];
}

function newSticker(catalogId: string, position: number, number: string): StoredSticker {
  const unplaced = { page: null, row: null, column: null, span: 1, sortOrder: 0, retired: false };
  const unnamed = { playerName: '', team: '', sectionCode: '', foil: false };
  return { id: `${catalogId}:${position}`, catalogId, position, number, ...unnamed, ...unplaced };
}

/** Rows that give a page but no place on it fill that page in reading order. */
function slotFinder(): (row: ChecklistRow, sticker: StoredSticker) => OptionalSlot {
  const filled = new Map<number, number>();
  return (given, sticker) => {
    const page = given.page ?? sticker.page;
    const span = given.span ?? sticker.span;
    if (page === null) return { page, row: null, column: null, span };
    const cell = filled.get(page) ?? 0;
    filled.set(page, cell + span);
    const kept = page === sticker.page ? sticker : undefined;
    const row = given.row ?? kept?.row ?? 1 + Math.floor(cell / PAGE_COLUMNS);
    return { page, row, column: given.column ?? kept?.column ?? 1 + (cell % PAGE_COLUMNS), span };
  };
}

function overlaps(stickers: readonly StoredSticker[], rows: Map<string, ChecklistRow>): string[] {
  const holders = new Map<string, StoredSticker>();
  return withSlots(stickers.filter(({ retired }) => !retired)).flatMap((sticker) => {
    const { page, row, column, span } = sticker;
    const cells = Array.from({ length: span }, (_, extra) => `${page} ${row} ${column + extra}`);
    const other = cells.map((cell) => holders.get(cell)).find(Boolean);
    for (const cell of cells) holders.set(cell, sticker);
    const given = other && (rows.get(sticker.id) ?? rows.get(other.id));
    if (!other || (given?.page ?? given?.row ?? given?.column ?? given?.span) === undefined)
      return [];
    return [
      `Row ${given?.line}: ${sticker.number} and ${other.number} share a slot on page ${page}, row ${row}.`,
    ];
  });
}

/** A sheet sorted by name must not shuffle the album: only new stickers take their place from it. */
function albumOrder(before: string[], listed: string[], reorder: boolean): string[] {
  if (reorder) return [...new Set([...listed, ...before])];
  const known = new Set(before);
  const order = [...before];
  const firstKnown = listed.find((id) => known.has(id));
  let at = firstKnown === undefined ? order.length : order.indexOf(firstKnown);
  for (const id of listed) {
    if (known.has(id)) at = order.indexOf(id) + 1;
    else order.splice(at++, 0, id);
  }
  return order;
}

export function revise(
  catalog: StoredCatalog,
  rows: readonly ChecklistRow[],
  { add = false, retire = false, reorder = false }: Permissions,
): Revision {
  const byKey = new Map(catalog.stickers.map((sticker) => [numberKey(sticker.number), sticker]));
  const hasRealZero = rows.some(({ number }) => number === '00');
  // A spreadsheet saves 00 as 0.
  const stored = ({ number }: ChecklistRow): StoredSticker | undefined =>
    byKey.get(numberKey(number)) ?? (number === '0' && !hasRealZero ? byKey.get('00') : undefined);
  const unknown = add ? [] : rows.filter((row) => stored(row)?.retired ?? true);

  const placed = rows.map((row) => ({ row, current: stored(row)?.sectionCode }));
  const { codes, named, faults } = reviseSections(placed, catalog.sections);
  let nextPosition = 1 + Math.max(-1, ...catalog.stickers.map(({ position }) => position));
  const slotOf = slotFinder();
  const after = new Map(
    catalog.stickers.map((s) => [s.id, { ...s, retired: s.retired || retire }]),
  );
  const listed = new Map<string, ChecklistRow>();
  rows.forEach((row, at) => {
    const sticker = stored(row) ?? newSticker(catalog.id, nextPosition++, row.number);
    const { playerName = sticker.playerName, team = sticker.team, foil = sticker.foil } = row;
    const slot = slotOf(row, sticker);
    if (slot.page === null && (row.row ?? row.column) !== undefined) {
      faults.push(`Row ${row.line}: a row or column needs a page.`);
    }
    const sectionCode = codes[at] ?? '';
    after.set(sticker.id, {
      ...sticker,
      ...slot,
      playerName,
      team,
      foil,
      sectionCode,
      retired: false,
    });
    listed.set(sticker.id, row);
  });

  const ids = catalog.stickers.map(({ id }) => id);
  const stickers = albumOrder(ids, [...listed.keys()], reorder).flatMap((id, sortOrder) => {
    const sticker = after.get(id);
    return sticker ? [{ ...sticker, sortOrder }] : [];
  });
  const total = stickers.filter(({ retired }) => !retired).length;
  if (unknown.length === 0 && total > SIZE_LIMITS.catalogStickers) {
    faults.push(
      `The catalog would have ${total} stickers, and it holds ${SIZE_LIMITS.catalogStickers} at most.`,
    );
  }
  if (unknown.length === 0) faults.push(...overlaps(stickers, listed));
  return { stickers, sections: named, unknown, faults };
}
