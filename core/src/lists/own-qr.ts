import type { Catalog } from '../catalogs/catalog';
import { MAX_COPIES, type Collection } from '../inventory/copies';
import { packBlock, unpackBlock } from './gzip-block';
import { NONE, refused, type Findings } from './reading';

const OWN_QR = /^ST1:([^:]+):(.*)$/;
/** Retired stickers keep their positions, so there can be more positions than stickers. */
const MOST_POSITIONS = 65_536;

/** `ST1:<catalog>:<block>`, where the block has one byte of copies per sticker position. */
export function writeQr(catalog: Catalog, collection: Collection): string {
  const bytes = new Uint8Array(
    Math.max(0, ...catalog.stickers.map(({ position }) => position + 1)),
  );
  for (const { id, position } of catalog.stickers) bytes[position] = collection.get(id) ?? 0;
  return `ST1:${catalog.id}:${packBlock(bytes)}`;
}

export function readOwnQr(code: string, catalog: Catalog): Findings | undefined {
  const [, catalogId, block] = OWN_QR.exec(code) ?? [];
  if (block === undefined) return undefined;
  if (catalogId !== catalog.id) return refused('own-qr', code, 'other-album');
  const bytes = unpackBlock(block, MOST_POSITIONS);
  if (!bytes || bytes.some((copies) => copies > MAX_COPIES))
    return refused('own-qr', code, 'damaged');
  const claims = catalog.stickers.flatMap(({ id, position }): Findings['claims'] => {
    const copies = bytes[position];
    return copies ? [[id, { copies, exact: true }]] : [];
  });
  return { format: 'own-qr', claims, rest: NONE, counts: 'total', unread: [] };
}
