import { createHash } from 'node:crypto';
import fc from 'fast-check';

/** The part of JSON Schema that the reference uses. */
export interface Schema {
  type?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema | false;
  prefixItems?: Schema[];
  minItems?: number;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  format?: string;
}

/** Marks text that goes into JSON without quotes, for what `JSON.stringify` cannot write. */
export const BARE = '@@';

/** Every field gets each of these. */
export const WORST: unknown[] = ['a\0b', 'a\ud800b', Number.MAX_SAFE_INTEGER, `${BARE}1e999`];

/** Every field gets a sample of these. */
export const HOSTILE: unknown[] = [
  ...[
    '',
    ' ',
    '%',
    '_\\',
    "'; --",
    '{"a",}',
    '../..',
    '__proto__',
    'constructor',
    '\u202e\u0301',
    '(*:&!',
  ],
  ...['2026-02-31T00:00:00Z', '0000-01-01T00:00:00Z', '2026-07-15T18:00:00+00', 'x'.repeat(5000)],
  ...['9'.repeat(400), '99999999999999.z', '999999999.999999999.-999999999.999999999.z'],
  ...[
    0,
    -1,
    0.5,
    1e-300,
    999_999_999,
    2 ** 31,
    2 ** 63,
    1e308,
    null,
    true,
    [],
    {},
    { toString: 1 },
  ],
  BARE + '['.repeat(5000) + ']'.repeat(5000),
];

/** Three bytes a character and no pattern, so that it is as large in an index as text can be. */
export function densest(length: number): string {
  const noise = createHash('shake256', { outputLength: 2 * length }).digest();
  const codes = Array.from({ length }, (_, at) => 0x4e00 + (noise.readUInt16BE(2 * at) % 0x5000));
  return String.fromCharCode(...codes);
}

function text(schema: Schema, ids: string[]): fc.Arbitrary<string> {
  const { pattern, format, minLength, maxLength } = schema;
  if (format === 'date-time') return fc.date({ noInvalidDate: true }).map((at) => at.toISOString());
  if (format === 'email') return fc.emailAddress().map((to) => to.replace(/@.*/, '@example.test'));
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...ids) },
    fc.string({ unit: 'binary', minLength, maxLength }),
    fc.string({ minLength, maxLength }),
    fc.nat(60).map(String),
  );
}

/** Values that the schema allows. Most of their strings are ids of things that exist. */
export function conforming(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const of = (part: Schema): fc.Arbitrary<unknown> => conforming(part, ids);
  const { minimum: min, maximum: max } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(of));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(of));
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, part]) => [name, of(part)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(of(schema.items || {}), { minLength: schema.minItems, maxLength: 3 });
    case 'string':
      return text(schema, ids);
    case 'integer':
      return fc.integer({ min: min ?? 0, max: max ?? Number.MAX_SAFE_INTEGER });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}
