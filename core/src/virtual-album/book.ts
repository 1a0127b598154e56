import type { Catalog, Sticker } from '../catalogs/catalog';
import { PAGE_COLUMNS, SLOTS_PER_PAGE } from '../catalogs/layout';

/** Cells side by side in one row that hold no sticker, where the album prints a heading. */
export type Gap = Pick<Sticker, 'row' | 'column' | 'span'>;

export interface BookPage {
  /** As the catalog counts it. */
  number: number;
  sectionCode: string;
  rows: number;
  columns: number;
  stickers: Sticker[];
  /** The first gap that a sticker follows in its row. */
  gap: Gap | undefined;
}

function firstGap(stickers: readonly Sticker[]): Gap | undefined {
  const inOrder = [...stickers].sort((a, b) => a.row - b.row || a.column - b.column);
  for (const [index, { row, column }] of inOrder.entries()) {
    const previous = inOrder[index - 1];
    const from = previous?.row === row ? previous.column + previous.span : 1;
    if (column > from) return { row, column: from, span: column - from };
  }
  return undefined;
}

/**
 * The catalog's pages by their place in the book. Place 0 is the inside cover and even places lie
 * on the left. Pages with no stickers are left out two at a time, so facing pages keep facing.
 */
export function bookOf({ stickers }: Catalog): (BookPage | undefined)[] {
  const byPage = new Map<number, Sticker[]>();
  for (const sticker of stickers) {
    const page = byPage.get(sticker.page);
    if (page) page.push(sticker);
    else byPage.set(sticker.page, [sticker]);
  }
  const book: (BookPage | undefined)[] = [undefined];
  for (const [number, onPage] of [...byPage].sort(([a], [b]) => a - b)) {
    if (book.length % 2 !== number % 2) book.push(undefined);
    book.push({
      number,
      sectionCode: onPage[0]?.sectionCode ?? '',
      rows: Math.max(SLOTS_PER_PAGE / PAGE_COLUMNS, ...onPage.map(({ row }) => row)),
      columns: Math.max(PAGE_COLUMNS, ...onPage.map(({ column, span }) => column + span - 1)),
      stickers: onPage,
      gap: firstGap(onPage),
    });
  }
  return book.length % 2 === 0 ? book : [...book, undefined];
}
