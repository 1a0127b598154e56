import { refuse } from '@sticker-trade/core/errors/failures';
import { findRefusedWord } from '@sticker-trade/core/moderation/refused-words';
import { STARTER_WORDS } from '@sticker-trade/core/moderation/starter-words';
import type { Context } from '../../platform/context';
import { wordRulings } from './schema';

export async function refusedWords({ db }: Context): Promise<string[]> {
  const words = new Set(STARTER_WORDS);
  for (const { word, refused } of await db.select().from(wordRulings)) {
    if (refused) words.add(word);
    else words.delete(word);
  }
  return [...words];
}

/** The gate before any text that strangers will see: a name, a price or a comment. */
export async function requireAllowedWords(context: Context, text?: string): Promise<void> {
  const word = text && findRefusedWord(text, await refusedWords(context));
  if (word) refuse({ code: 'refused-word', word: word.replaceAll('*', '') });
}
