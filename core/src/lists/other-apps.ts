import { TEAMS } from '../catalogs/teams';
import { MAX_COPIES } from '../inventory/copies';
import { findSticker, type CatalogIndex } from './catalog-index';
import { unpackBlock } from './gzip-block';
import {
  JUST_ONE,
  NONE,
  refused,
  SOME_SPARE,
  UNKNOWN,
  type Amount,
  type Findings,
} from './reading';

function series(prefix: string, length: number): string[] {
  return Array.from({ length }, (_, at) => `${prefix} ${at + 1}`);
}

const OPENING = ['00', ...series('FWC', 19)];
const SQUADS = TEAMS.flatMap(({ code }) => series(code, 20));
const COCA_COLA = series('CC', 14);
const FIGURITAS_ORDER = [...OPENING, ...SQUADS, ...COCA_COLA];
const MOOVTECH_ORDER = [...OPENING, ...COCA_COLA, ...SQUADS];

const FIGURITAS_QR = /^(;?)⋋([~^])(.*)$/;
const MOOVTECH_BACKUP = /^SA26\|(.*)$/i;
/** A bit set covers the 980, and may go on to cover the Coca-Cola extras. */
const BIT_SET_BYTES = { min: 123, max: 128 };

/** These apps know one album. Their snapshot says nothing true of any other. */
function snapshot(
  code: string,
  index: CatalogIndex,
  amounts: [number: string, amount: Amount][],
  findings: Pick<Findings, 'format' | 'rest' | 'counts'>,
): Findings {
  if (!SQUADS.every((number) => findSticker(index, number)))
    return refused(findings.format, code, 'other-album');
  const result: Findings = { ...findings, claims: [], unread: [] };
  for (const [number, amount] of amounts) {
    const sticker = findSticker(index, number);
    if (sticker) result.claims.push([sticker.id, amount]);
    else result.unread.push({ text: number, reason: 'not-in-album' });
  }
  return result;
}

function numbersIn(bits: Uint8Array): string[] {
  return FIGURITAS_ORDER.filter((_, at) => ((bits[at >> 3] ?? 0) >> (at & 7)) & 1);
}

function isBitSet(bytes: Uint8Array | undefined): bytes is Uint8Array {
  return (
    bytes !== undefined && bytes.length >= BIT_SET_BYTES.min && bytes.length <= BIT_SET_BYTES.max
  );
}

/** Bit sets of the missing and the repeated, then, in an export, each repeated one's total copies. */
export function readFiguritasQr(code: string, index: CatalogIndex): Findings | undefined {
  const [, receipt, kind, body] = FIGURITAS_QR.exec(code) ?? [];
  if (body === undefined) return undefined;
  if (receipt) return refused('figuritas-qr', code, 'receipt');
  const [missing, repeated, totals] = body
    .split(';', 3)
    .map((block) => unpackBlock(block, FIGURITAS_ORDER.length));
  if (!isBitSet(missing) || !isBitSet(repeated)) return refused('figuritas-qr', code, 'damaged');
  const duplicates = numbersIn(repeated);
  const isCounted = kind === '^' && duplicates.length > 0;
  if (isCounted && totals?.length !== duplicates.length)
    return refused('figuritas-qr', code, 'damaged');

  const amountAt = (at: number): Amount => {
    const copies = isCounted ? (totals?.[at] ?? 0) : 0;
    return copies > 1 ? { copies: Math.min(MAX_COPIES, copies), exact: true } : SOME_SPARE;
  };
  // An edition without the extras has no bits for them, which does not make them owned.
  const uncovered =
    missing.length * 8 < FIGURITAS_ORDER.length
      ? COCA_COLA.filter((number) => findSticker(index, number))
      : [];
  return snapshot(
    code,
    index,
    [
      ...numbersIn(missing).map((number): [string, Amount] => [number, NONE]),
      ...duplicates.map((number, at): [string, Amount] => [number, amountAt(at)]),
      ...uncovered.map((number): [string, Amount] => [number, UNKNOWN]),
    ],
    { format: 'figuritas-qr', rest: JUST_ONE, counts: isCounted ? 'total' : null },
  );
}

/** `SA26|1|owned ranges|position:spares`, with positions counted from 1. */
export function readMoovtechBackup(code: string, index: CatalogIndex): Findings | undefined {
  const [version, owned, spares = ''] = MOOVTECH_BACKUP.exec(code)?.[1]?.split('|') ?? [];
  if (version === undefined) return undefined;
  const damaged = refused('moovtech-backup', code, 'damaged');
  if (version !== '1' || owned === undefined) return damaged;

  const copies = new Uint8Array(MOOVTECH_ORDER.length);
  for (const part of [...owned.split(','), ...spares.split(',')].filter(Boolean)) {
    const [, first, last = first, count = 0] = /^(\d+)(?:-(\d+)|:(\d+))?$/.exec(part) ?? [];
    const [from, to] = [Number(first), Number(last)];
    if (!(from >= 1 && from <= to && to <= copies.length)) return damaged;
    copies.fill(Math.min(MAX_COPIES, Number(count) + 1), from - 1, to);
  }
  const amounts = MOOVTECH_ORDER.flatMap((number, at): [string, Amount][] => {
    const count = copies[at];
    return count ? [[number, { copies: count, exact: true }]] : [];
  });
  return snapshot(code, index, amounts, {
    format: 'moovtech-backup',
    rest: NONE,
    counts: spares ? 'spares' : null,
  });
}
