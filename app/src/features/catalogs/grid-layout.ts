import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import type { SectionGroup } from '@sticker-trade/core/inventory/sections';
import { TILE_RATIO } from '@/ui/print';
import { SPACE, TARGET } from '@/ui/theme';

export const GRID_GAP = SPACE.md;
export const GRID_MARGIN = SPACE.lg;
const NARROWEST_TILE = 52;
const WIDEST_TILE = 84;
const MOST_COLUMNS = 10;

/** A section's heading or, with `stickers`, one row of its tiles. */
export interface GridLine {
  key: string;
  group: SectionGroup;
  stickers?: Sticker[];
  offset: number;
  length: number;
}

/** Every line's height is known beforehand, so a jump to any team lands exactly and at once. */
export function layOutGrid(
  groups: readonly SectionGroup[],
  width: number,
  fontScale: number,
  noteHeight: number,
): { lines: GridLine[]; tileWidth: number } {
  const room = width - 2 * GRID_MARGIN + GRID_GAP;
  const narrowest = NARROWEST_TILE * Math.min(Math.max(fontScale, 1), 1.3);
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(room / (narrowest + GRID_GAP))));
  const tileWidth = Math.min(WIDEST_TILE, Math.floor(room / columns) - GRID_GAP);
  const rowHeight = Math.round(tileWidth * TILE_RATIO) + GRID_GAP + noteHeight;
  const headingHeight = Math.max(TARGET, Math.ceil(26 * fontScale) + SPACE.md);

  const lines: GridLine[] = [];
  let offset = 0;
  const add = (line: Omit<GridLine, 'offset'>): void => {
    lines.push({ ...line, offset });
    offset += line.length;
  };
  for (const group of groups) {
    add({ key: group.section.code, group, length: headingHeight });
    for (let first = 0; first < group.stickers.length; first += columns) {
      const stickers = group.stickers.slice(first, first + columns);
      add({ key: `${group.section.code}/${first}`, group, stickers, length: rowHeight });
    }
  }
  return { lines, tileWidth };
}
