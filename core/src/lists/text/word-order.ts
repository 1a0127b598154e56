/** Puts teams and headings before the numbers that they speak of. */
import type { Phrase } from './phrases';

function putFirst(kind: 'heading' | 'label', phrases: readonly Phrase[]): Phrase[] {
  const groups: Phrase[][] = [];
  let waiting: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.kind !== kind && (kind === 'heading' || phrase.kind === 'item'))
      waiting.push(phrase);
    else {
      groups.push(phrase.kind === kind ? [phrase, ...waiting] : [...waiting, phrase]);
      waiting = [];
    }
  }
  return [...groups, waiting].flat();
}

/** Turns "3 y 8 de México" round, for as long as the line goes on in that order. */
export function teamsFirst(phrases: Phrase[]): Phrase[] {
  const body = phrases.filter(({ kind }) => kind !== 'heading');
  const last = body.find(({ kind }, at) => kind === 'label' && body[at + 1]?.kind !== 'item');
  if (body[0]?.kind !== 'item' || !last) return phrases;
  const end = phrases.indexOf(last) + 1;
  return [...putFirst('label', phrases.slice(0, end)), ...phrases.slice(end)];
}

/** Turns "MEX 3, 4 me faltan" round. A line in the usual order gives nothing. */
export function headingsFirst(phrases: readonly Phrase[]): Phrase[] | undefined {
  const [first, last] = [phrases.find(({ kind }) => kind !== 'label'), phrases.at(-1)];
  const trail =
    first?.kind === 'item' && last?.kind === 'heading' && !last.beforeColon && !last.opensClause;
  return trail ? putFirst('heading', phrases) : undefined;
}
