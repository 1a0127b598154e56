import { withSlots } from './layout';
import type { Revision, StoredCatalog, StoredSticker } from './revise';

const FIELDS = [
  'playerName',
  'team',
  'sectionCode',
  'foil',
  'page',
  'row',
  'column',
  'span',
] as const;

export interface Changes {
  /** One for each thing that changes, for the operator to read. */
  lines: string[];
  added: number;
  changed: number;
  retired: number;
}

function shown(stickers: readonly StoredSticker[]): Map<string, StoredSticker> {
  return new Map(withSlots(stickers.filter((s) => !s.retired)).map((s) => [s.id, s]));
}

/** The difference as collectors will see it. */
export function changesOf(catalog: StoredCatalog, revision: Revision): Changes {
  const [before, after] = [shown(catalog.stickers), shown(revision.stickers)];
  const added = [...after.values()].filter(({ id }) => !before.has(id));
  const retired = [...before.values()].filter(({ id }) => !after.has(id));
  const changed = [...after.values()].flatMap((sticker) => {
    const old = before.get(sticker.id) ?? sticker;
    const fields = FIELDS.filter((field) => old[field] !== sticker[field]).map(
      (field) => `${field} ${JSON.stringify(old[field])} -> ${JSON.stringify(sticker[field])}`,
    );
    return fields.length > 0 ? [`~ ${sticker.number}: ${fields.join(', ')}`] : [];
  });
  const order = (of: typeof before): string =>
    [...of.keys()].filter((id) => before.has(id) && after.has(id)).join();
  return {
    lines: [
      ...added.map(({ number, playerName }) => `+ ${number} ${playerName}`.trim()),
      ...changed,
      ...retired.map(({ number }) => `- ${number} (retired)`),
      ...revision.sections.map(({ code, name }) => `~ section ${code}: ${JSON.stringify(name)}`),
      ...(order(before) === order(after) ? [] : ["~ the album takes the file's order"]),
    ],
    added: added.length,
    changed: changed.length,
    retired: retired.length,
  };
}
