import { MAX_COPIES } from '../../inventory/copies';
import type { CatalogIndex } from '../catalog-index';
import {
  AT_LEAST_ONE,
  type Answers,
  type Findings,
  type Unread,
  type UnreadReason,
} from '../reading';
import { claimsOf, mention, newBlock, type Block } from './blocks';
import { hasLink, noiseRemover, tidy } from './noise';
import { phrasesOf, type Heading, type Item, type Label, type Phrase } from './phrases';
import { stickersOf } from './resolve';
import { tokenize } from './tokens';

interface Line {
  number: number;
  text: string;
  phrases: Phrase[];
  hasWords: boolean;
}

/** What carries over from line to line. */
interface Reader {
  index: CatalogIndex;
  blocks: Block[];
  block: Block;
  /** The prefix that a bare number takes, if any. */
  prefix: string | undefined;
  /** The last team stood on a line of its own, so the lines below are about it. */
  teamIsTitle: boolean;
  unread: Unread[];
  mentions: number;
}

/** Far beyond any real list. Ranges could otherwise make millions out of a few lines. */
const MOST_MENTIONS = 100_000;
const FIGURITAS_TITLE = /figuri(?:ta|nha)s\s+app/i;

function isTeam(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'label' && phrase.prefix !== undefined;
}

function openBlock(reader: Reader, { list }: Heading): Block {
  const block = newBlock(list ?? reader.blocks[0]?.list);
  reader.blocks.push(block);
  return block;
}

/** The number in "Faltam 6" or "12 repetidas:", which says how long the list is. */
function isLoneNumber({ phrases }: Line, at: number): boolean {
  const [before, item, after] = [phrases[at - 1], phrases[at], phrases[at + 1]];
  if (item?.kind !== 'item' || typeof item.first !== 'string' || item.first === '00') return false;
  if (item.last !== undefined || item.count !== undefined) return false;
  if (after?.kind === 'item' && !item.beforeColon) return false;
  if (!before) return after?.kind === 'heading';

  return before.kind === 'heading' && (item.beforeColon || !isTeam(phrases[0]));
}

/** In an album of plain numbers, a title such as "Barcelona:" changes nothing. A code does. */
function prefixAfter(label: Label, { index }: Reader): string | undefined {
  const isName = label.isTitle && label.end - label.start > 3;
  return label.prefix ?? (index.plain && isName ? '' : undefined);
}

function readItem(
  reader: Reader,
  block: Block,
  item: Item,
  opensLine: boolean,
): UnreadReason | null {
  const { index, prefix } = reader;
  let stickers = stickersOf(item, prefix, index);
  if (stickers.length === 0 && index.plain && prefix) stickers = stickersOf(item, '', index);
  // "3 sobres" is not the last team's sticker 3.
  const isTalk = opensLine && item.beforeWord && !index.plain && item.first !== '00';
  if (stickers.length === 0 || isTalk) return 'not-in-album';
  if ((item.count ?? 0) > MAX_COPIES) return 'bad-count';
  if (!block.list) return 'no-heading';
  reader.mentions += stickers.length;
  if (reader.mentions > MOST_MENTIONS) return 'too-many';
  for (const sticker of stickers) mention(block, sticker, item.count);
  return null;
}

/** A line of which nothing was read is shown whole. */
function report(reader: Reader, line: Line, failures: Unread[], isWhole: boolean): void {
  const reason = (failures.find((failure) => failure.reason === 'no-heading') ?? failures[0])
    ?.reason;
  if (isWhole && reason) reader.unread.push({ text: line.text, reason, line: line.number });
  else for (const failure of failures) reader.unread.push(failure);
}

function readLine(reader: Reader, line: Line): void {
  const { index } = reader;
  const { phrases } = line;
  const items = phrases.filter((phrase) => phrase.kind === 'item');
  const headings = phrases.filter((phrase) => phrase.kind === 'heading');
  const hasTeam = phrases.some(isTeam);
  const isTalk = line.hasWords && !hasTeam && (items.length === 0 || !index.plain);
  const last = phrases.at(-1);
  // "MEX 3, 4 me faltan" speaks for its own line alone.
  const closing =
    last?.kind === 'heading' &&
    headings.length === 1 &&
    !last.beforeColon &&
    items.length > 0 &&
    !isLoneNumber(line, 0)
      ? last
      : undefined;
  const ownBlock = closing && openBlock(reader, closing);

  if (index.plain && !reader.teamIsTitle) reader.prefix = '';
  if (line.hasWords && items.length === 0) reader.prefix = index.plain ? '' : undefined;
  const failures: Unread[] = [];
  let read = 0;
  phrases.forEach((phrase, at) => {
    const before = phrases[at - 1];
    if (phrase.kind === 'heading') {
      if (phrase === closing || (phrase.weak && isTalk && !phrase.beforeColon)) return;
      reader.block = openBlock(reader, phrase);
      if (index.plain && phrases[0]?.kind !== 'label') reader.prefix = '';
    } else if (phrase.kind === 'label') {
      // A country in a sentence, with no numbers, is only talk.
      if (line.hasWords && items.length === 0 && at > 0) return;
      reader.prefix = prefixAfter(phrase, reader);
      reader.teamIsTitle = items.length === 0 && !line.hasWords;
    } else if (isLoneNumber(line, at)) {
      const [sticker] =
        index.plain || reader.teamIsTitle ? stickersOf(phrase, reader.prefix, index) : [];
      const after = phrases[at + 1];
      const isTally =
        !before ||
        phrase.beforeColon ||
        phrase.beforeWord ||
        (after && before.kind === 'heading' && before.weak);
      if (sticker && !isTally) reader.block.doubtful = { sticker, value: Number(phrase.first) };
    } else {
      const reason = readItem(reader, ownBlock ?? reader.block, phrase, at === 0);
      const start =
        before?.kind === 'label' && before.start < phrase.start ? before.start : phrase.start;
      if (!reason) read++;
      else failures.push({ text: line.text.slice(start, phrase.end), reason, line: line.number });
      // Among plain numbers, a code such as C1 does not claim the numbers after it.
      if (index.plain && before?.kind === 'label' && before.end === phrase.start)
        reader.prefix = '';
    }
  });
  report(reader, line, failures, read === 0);
}

/** Reads a list that someone typed, or that an app wrote as text. */
export function readText(text: string, index: CatalogIndex, answers: Answers): Findings {
  const block = newBlock(answers.heading);
  const reader: Reader = {
    index,
    blocks: [block],
    block,
    prefix: undefined,
    teamIsTitle: false,
    unread: [],
    mentions: 0,
  };
  const removeNoise = noiseRemover(index);
  let rest: Findings['rest'] = null;
  text.split(/\r\n|[\n\r\u2028\u2029]/).forEach((raw, at) => {
    const tidied = tidy(raw);
    const tokens = tokenize(removeNoise(tidied), index);
    const has = (kind: string): boolean => tokens.some((token) => token.kind === kind);
    if (has('rest-owned')) rest = AT_LEAST_ONE;
    // An advert's "let's swap!" is no heading.
    if (tokens.length === 0 || (hasLink(tidied) && !has('number'))) return;
    readLine(reader, {
      number: at + 1,
      text: tidied,
      phrases: phrasesOf(tokens),
      hasWords: has('word'),
    });
  });
  return {
    format: FIGURITAS_TITLE.test(text) ? 'figuritas-text' : 'text',
    ...claimsOf(reader.blocks, answers.counts ?? 'spares'),
    rest,
    unread: reader.unread,
  };
}
