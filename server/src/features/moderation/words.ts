import { listedForm } from '@sticker-trade/core/moderation/refused-words';
import type { Scope } from '../../platform/context';
import { OperatorError } from '../../platform/operator-error';
import { wordRulings } from './schema';

/** Refuses or allows words, each alone or in a list with commas or lines. Gives their listed forms. */
export async function ruleOnWords(
  { db }: Scope,
  typed: readonly string[],
  refused: boolean,
): Promise<string[]> {
  const entries = typed.flatMap((text) => text.split(/[,;\r\n]/));
  const words = [...new Set(entries.map(listedForm))].filter(Boolean);
  if (words.length === 0) throw new OperatorError('A word needs at least one letter or digit.');
  await db
    .insert(wordRulings)
    .values(words.map((word) => ({ word, refused })))
    .onConflictDoUpdate({ target: wordRulings.word, set: { refused } });
  return words;
}
