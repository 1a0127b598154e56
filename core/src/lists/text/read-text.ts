import { teamByCode } from '../../catalogs/teams';
import { MAX_COPIES } from '../../inventory/copies';
import type { CatalogIndex } from '../catalog-index';
import {
  AT_LEAST_ONE,
  type Answers,
  type Findings,
  type Unread,
  type UnreadReason,
} from '../reading';
import { claimsOf, mention, newBlock, settleDoubts, startsOver, type Block } from './blocks';
import { linesOf, type Line } from './lines';
import { blockOfAfterthought, blockUnder, openBlock, turnFrom, type Outline } from './outline';
import { isTeam, WHOLE_TEAM, type Item, type Label } from './phrases';
import { stickersOf } from './resolve';

/** What carries over from line to line. */
interface Reader extends Outline {
  index: CatalogIndex;
  /** The prefix that a bare number takes, if any. */
  prefix: string | undefined;
  /** The last team stood on a line of its own, so the lines below are about it. */
  teamIsTitle: boolean;
  /** The line above was only unknown words, which may be a heading. */
  isUnderWords: boolean;
  unread: Unread[];
  undecided: Set<string>;
  mentions: number;
}

/** Far beyond any real list. Ranges could otherwise make millions out of a few lines. */
const MOST_MENTIONS = 100_000;
const FIGURITAS_TITLE = /figuri(?:ta|nha)s\s+app/i;

/** In an album of plain numbers, a club's name changes nothing. A code does. */
function prefixAfter(label: Label, { text }: Line, { plain }: CatalogIndex): string | undefined {
  const words = text.slice(label.start, label.end).toUpperCase();
  const isName = label.isTitle && words.length > 2 && !teamByCode(words) && words !== 'FWC';
  return label.prefix ?? (plain && isName ? '' : undefined);
}

function doubtAbout(item: Item, { list }: Block, { plain }: CatalogIndex): UnreadReason | null {
  if ((item.count ?? 0) > MAX_COPIES) return 'bad-count';
  if (item.isUnclear || (item.leadsTeam && item.first !== '00' && !plain)) return 'unclear';
  if (!list) return 'no-heading';
  return item.isTicked && list === 'missing' ? 'unclear' : null;
}

function readItem(reader: Reader, block: Block, item: Item): UnreadReason | null {
  const { index, prefix } = reader;
  let stickers = stickersOf(item, prefix, index);
  if (stickers.length === 0 && index.plain && prefix) stickers = stickersOf(item, '', index);
  if (stickers.length === 0) return 'not-in-album';
  reader.mentions += stickers.length;
  if (reader.mentions > MOST_MENTIONS) return 'too-many';
  const doubt = doubtAbout(item, block, index);
  for (const sticker of stickers) {
    if (doubt) reader.undecided.add(sticker.id);
    else mention(block, sticker, item.count);
  }
  return doubt;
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
  const { phrases, hasWords } = line;
  const hasItems = phrases.some(({ kind }) => kind === 'item');
  const isTalk = hasWords && (!hasItems || (!index.plain && !phrases.some(isTeam)));
  // The numbers in and after a sentence, such as "a 3 cuadras", are not the last team's.
  const [first] = phrases;
  const goesOn =
    first?.kind === 'item'
      ? !first.beforeWord
      : first?.kind === 'heading' && !first.weak && reader.teamIsTitle;
  const isAside = isTalk && !(hasItems && goesOn);
  if (isAside || (index.plain && !reader.teamIsTitle)) reader.prefix = index.plain ? '' : undefined;

  if (line.hint && line.hint !== reader.block.list) reader.block = openBlock(reader, undefined);

  const failures: Unread[] = [];
  let { block } = reader;
  let read = 0;
  phrases.forEach((phrase, at) => {
    const before = phrases[at - 1];
    if (phrase.kind === 'heading') {
      const endsList =
        line.headingsTrail || (hasItems && at === phrases.length - 1 && !phrase.beforeColon);
      block =
        endsList && (hasWords || phrase.weak)
          ? blockOfAfterthought(reader, phrase)
          : blockUnder(reader, phrase, isTalk);
      if (!line.headingsTrail) reader.block = block;
      if (index.plain && phrases[0]?.kind !== 'label') reader.prefix = '';
    } else if (phrase.kind === 'label') {
      // A country in a sentence, with no numbers, is only talk.
      if (hasWords && !hasItems && at > 0) return;
      reader.prefix = prefixAfter(phrase, line, index);
      reader.teamIsTitle = !hasItems && !hasWords;
    } else if (phrase.kind !== 'item') {
      const isHeading = !hasWords && (!hasItems || block.stickers.size === 0);
      block = turnFrom(reader, block, phrase);
      if (isHeading) reader.block = block;
    } else if (phrase.mayBeTally) {
      const [sticker] =
        index.plain || reader.teamIsTitle ? stickersOf(phrase, reader.prefix, index) : [];
      const unread: Unread = { text: line.text, reason: 'unclear', line: line.number };
      if (sticker) block.doubtful = { sticker, value: Number(phrase.first), unread };
    } else {
      // An exception within one team ends where the next team begins.
      const isNextTeam = phrase.first === WHOLE_TEAM || (isTeam(before) && block.stickers.size > 0);
      if (block.takesFrom?.stickers.size && isNextTeam) block = block.takesFrom;
      if (reader.isUnderWords && startsOver(block, stickersOf(phrase, reader.prefix, index)[0]))
        block = reader.block = openBlock(reader, undefined);
      reader.isUnderWords = false;
      const reason = readItem(reader, block, phrase);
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
  reader.isUnderWords ||= hasWords && phrases.length === 0 && !/\d/.test(line.text);
}

/** Below its title, Figuritas writes the album's name, which the collector is free to change. */
function isAlbumName(lines: readonly Line[], at: number): boolean {
  const isHeading = (line?: Line): boolean => line?.phrases[0]?.kind === 'heading';
  return FIGURITAS_TITLE.test(lines[at - 1]?.text ?? '') && isHeading(lines[at + 1]);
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
    isUnderWords: false,
    unread: [],
    undecided: new Set(),
    mentions: 0,
  };
  const lines = linesOf(text, index);
  for (const [at, line] of lines.entries()) if (!isAlbumName(lines, at)) readLine(reader, line);
  const unclear = settleDoubts(reader.blocks);
  return {
    format: FIGURITAS_TITLE.test(text) ? 'figuritas-text' : 'text',
    ...claimsOf(reader.blocks, answers.counts ?? 'spares'),
    rest: lines.some(({ saysRestIsOwned }) => saysRestIsOwned) ? AT_LEAST_ONE : null,
    unread: [...reader.unread, ...unclear],
    undecided: reader.undecided,
  };
}
