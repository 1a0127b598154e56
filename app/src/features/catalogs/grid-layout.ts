import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import type { SectionGroup } from '@sticker-trade/core/inventory/sections';
import { TILE_RATIO } from '@/ui/print';
import { SPACE, TARGET } from '@/ui/theme';

export const GRID_GAP = SPACE.md;
export const GRID_MARGIN = SPACE.lg;
const NARROWEST_TILE = 52;
const WIDEST_TILE = 84;
const MOST_COLUMNS = 10;
/** With fewer tiles to a section than this, headings would take more room than they do. */
const SPARSE = 4;

/** A section's heading or, with `stickers`, one row of tiles. A packed row has no section. */
export interface GridLine {
  key: string;
  group?: SectionGroup;
  stickers?: Sticker[];
  offset: number;
  length: number;
}

interface GridOptions {
  width: number;
  fontScale: number;
  noteHeight: number;
  packsSparse: boolean;
}

/** Every line's height is known beforehand, so a jump to any team lands exactly and at once. */
export function layOutGrid(
  groups: readonly SectionGroup[],
  { width, fontScale, noteHeight, packsSparse }: GridOptions,
): { lines: GridLine[]; tileWidth: number } {
  const room = width - 2 * GRID_MARGIN + GRID_GAP;
  const narrowest = NARROWEST_TILE * Math.min(Math.max(fontScale, 1), 1.3);
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(room / (narrowest + GRID_GAP))));
  const tileWidth = Math.min(WIDEST_TILE, Math.floor(room / columns) - GRID_GAP);
  const rowHeight = Math.round(tileWidth * TILE_RATIO) + GRID_GAP + noteHeight;

  const lines: GridLine[] = [];
  let offset = 0;
  const add = (line: Omit<GridLine, 'offset'>): void => {
    lines.push({ ...line, offset });
    offset += line.length;
  };
  const addRows = (all: Sticker[], group?: SectionGroup): void => {
    for (let first = 0; first < all.length; first += columns) {
      const stickers = all.slice(first, first + columns);
      const length = rowHeight + (first + columns < all.length ? 0 : SPACE.sm);
      add({ key: `${group?.section.code ?? ''}/${first}`, group, stickers, length });
    }
  };
  const tiles = groups.flatMap(({ stickers }) => stickers);
  if (packsSparse && tiles.length < SPARSE * groups.length) addRows(tiles);
  else {
    for (const group of groups) {
      add({ key: group.section.code, group, length: TARGET });
      addRows(group.stickers, group);
    }
  }
  return { lines, tileWidth };
}
