import { findRefusedWord, listedForm } from '@sticker-trade/core/moderation/refused-words';
import type { Scope } from '../../platform/context';
import { OperatorError } from '../../platform/operator-error';
import { refusedWords } from './fragments';
import { wordRulings } from './schema';

/** Removing what the list lacks would change nothing, and seem to have allowed it. */
async function requireListed(scope: Scope, words: readonly string[]): Promise<void> {
  const listed = await refusedWords(scope);
  const absent = words.find((word) => !listed.includes(word));
  if (absent === undefined) return;
  const cause = findRefusedWord(absent, listed);
  throw new OperatorError(
    `The list does not have "${absent}"${cause ? `, which "${cause}" refuses` : ''}.`,
  );
}

/** Refuses or allows words, each alone or in a list with commas or lines. Gives their listed forms. */
export async function ruleOnWords(
  scope: Scope,
  typed: readonly string[],
  refused: boolean,
): Promise<string[]> {
  const entries = typed.flatMap((text) => text.split(/[,;\r\n]/));
  const words = [...new Set(entries.map(listedForm))].filter(Boolean);
  if (words.length === 0) throw new OperatorError('A word needs at least one letter or digit.');
  if (!refused) await requireListed(scope, words);
  await scope.db
    .insert(wordRulings)
    .values(words.map((word) => ({ word, refused })))
    .onConflictDoUpdate({ target: wordRulings.word, set: { refused } });
  return words;
}
