import fc from 'fast-check';
import { conforming, densest, HOSTILE, WORST, type Schema } from './values';

export interface Dice {
  valid: (schema: Schema) => unknown[];
  some: <Item>(items: Item[]) => Item[];
}

/** `effort` is how many valid and how many hostile values each field gets, beyond the worst. */
export function createDice(seed: number, effort: number, ids: string[]): Dice {
  let throws = 0;
  const draw = <Value>(values: fc.Arbitrary<Value>, numRuns: number): Value[] =>
    fc.sample(values, { numRuns, seed: seed * 1e6 + throws++ });
  return {
    valid: (schema) => draw(conforming(schema, ids), effort),
    some(items) {
      const count = Math.min(effort, items.length);
      return (
        draw(fc.noBias(fc.shuffledSubarray(items, { minLength: count, maxLength: count })), 1)[0] ??
        []
      );
    },
  };
}

/** Good text with something in its middle, which gets past a check of how it begins and ends. */
function spliced(good: string, { maxLength = 200 }: Schema): string[] {
  const middle = Math.floor(good.length / 2);
  return ['\0', densest(Math.max(1, maxLength - good.length))].map(
    (part) => good.slice(0, middle) + part + good.slice(middle),
  );
}

/** Copies of a good value, each with one part replaced, for every part that the schema names. */
export function* variants(schema: Schema, given: unknown, dice: Dice): Generator<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) {
    for (const [at, choice] of choices.entries()) {
      if (choice.type !== 'null') yield* variants(choice, at === 0 ? given : undefined, dice);
    }
    return;
  }
  const valid = dice.valid(schema);
  const good = given ?? valid[0];
  yield* valid;
  yield* dice.some(HOSTILE);

  const item = schema.prefixItems?.[0] ?? schema.items;
  if (schema.properties) {
    const fields = good as Record<string, unknown>;
    for (const [name, field] of Object.entries(schema.properties)) {
      for (const value of variants(field, fields[name], dice)) yield { ...fields, [name]: value };
    }
  } else if (item) {
    const [first, ...rest] = good as unknown[];
    yield [first, first, ...rest];
    for (const value of variants(item, first, dice)) yield [value, ...rest];
  } else {
    yield* WORST;
    if (typeof good === 'string' && !schema.enum) yield* spliced(good, schema);
  }
}
