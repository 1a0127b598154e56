import type { Sticker } from './catalog';

export type Slot = Pick<Sticker, 'page' | 'row' | 'column' | 'span'>;

export const PAGE_COLUMNS = 4;
const PAGE_ROWS = 3;
export const SLOTS_PER_PAGE = PAGE_COLUMNS * PAGE_ROWS;

/** The cell reached by filling pages of 12 in reading order, counting cells from 0. */
export function plainSlot(firstPage: number, cell: number): Slot {
  return {
    page: firstPage + Math.floor(cell / SLOTS_PER_PAGE),
    row: 1 + (Math.floor(cell / PAGE_COLUMNS) % PAGE_ROWS),
    column: 1 + (cell % PAGE_COLUMNS),
    span: 1,
  };
}

export type OptionalSlot = Pick<Slot, 'span'> & Record<'page' | 'row' | 'column', number | null>;

/** Stickers that have no slot go 12 to a page, after the last page that has any. */
export function withSlots<S extends OptionalSlot>(stickers: readonly S[]): (S & Slot)[] {
  const firstFreePage = 1 + Math.max(0, ...stickers.map(({ page }) => page ?? 0));
  let cell = 0;
  return stickers.map((sticker) => {
    const { page, row, column } = sticker;
    return page === null || row === null || column === null
      ? { ...sticker, ...plainSlot(firstFreePage, cell++) }
      : { ...sticker, page, row, column };
  });
}
