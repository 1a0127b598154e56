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
