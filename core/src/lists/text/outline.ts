/** Which list the stickers that follow belong to. */
import type { ListName } from '../reading';
import { newBlock, type Block } from './blocks';
import type { Heading, Turn } from './phrases';

export interface Outline {
  /** The first is for stickers under no heading. */
  blocks: Block[];
  /** The one in which the next line begins. */
  block: Block;
}

/** The list that stickers belong to after "in exchange for" or "except", by the list before it. */
const TURNS: Record<Turn['kind'], Partial<Record<ListName, ListName>>> = {
  exchange: { duplicates: 'missing', owned: 'missing', missing: 'duplicates' },
  except: { owned: 'missing', missing: 'owned' },
};

/** With no list of its own, a block is a question, and takes the user's answer. */
export function openBlock(outline: Outline, list: ListName | undefined): Block {
  const block = newBlock(list ?? outline.blocks[0]?.list);
  outline.blocks.push(block);
  return block;
}

export function turnFrom(outline: Outline, from: Block, { kind }: Turn): Block {
  const block = openBlock(outline, from.list && TURNS[kind][from.list]);
  if (kind === 'except') block.takesFrom = from;
  return block;
}

/** Under "Needs", the end of "ENG 1, happy to swap" may or may not make it a duplicate. */
export function blockOfAfterthought(outline: Outline, { list }: Heading): Block {
  const above = outline.block === outline.blocks[0] ? list : outline.block.list;
  return openBlock(outline, list === above ? list : undefined);
}

/** A weak heading in a sentence may be only talk, so the stickers below it are asked about. */
export function blockUnder(outline: Outline, heading: Heading, isTalk: boolean): Block {
  const { list, weak, beforeColon } = heading;
  if (!weak || beforeColon || (list && !isTalk)) return openBlock(outline, list);
  const { block } = outline;
  const agrees = list && (list === 'missing') === (block.list === 'missing');
  return agrees || block.stickers.size === 0 ? block : openBlock(outline, undefined);
}
