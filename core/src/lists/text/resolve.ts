import type { Sticker } from '../../catalogs/catalog';
import { findSticker, type CatalogIndex } from '../catalog-index';
import { WHOLE_TEAM, type Item } from './phrases';

/** The stickers that an item names under a prefix: none, unless all of it is in the album. */
export function stickersOf(
  item: Item,
  prefix: string | undefined,
  index: CatalogIndex,
): readonly Sticker[] {
  const { first, last } = item;
  if (first === WHOLE_TEAM) return (prefix && index.runs.get(prefix)) || [];
  if (typeof first !== 'string') return [first];
  const find = (digits: string): Sticker | undefined =>
    (prefix === undefined ? undefined : findSticker(index, prefix + digits)) ??
    (digits === '00' ? findSticker(index, digits) : undefined);

  const from = find(first);
  if (!from || last === undefined) return from ? [from] : [];
  const run = index.runs.get(prefix ?? '') ?? [];
  const to = find(last);
  const end = to ? run.indexOf(to) + 1 : 0;
  const start = run.indexOf(from);
  if (start >= 0) return run.slice(start, end);
  return Number(first) === 0 && end > 0 ? [from, ...run.slice(0, end)] : [];
}
