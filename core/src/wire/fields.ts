import * as v from 'valibot';

/** PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 form. */
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

/** Any string that is safe to store. Every string from outside starts from this one. */
export const textSchema = v.pipe(
  v.string(),
  v.check((text) => STORABLE.test(text), 'Text has a character that cannot be stored'),
);

/** Text that a person typed: trimmed, with its length counted in characters, not UTF-16 units. */
export function typedText(min: number, max: number): v.GenericSchema<string> {
  return v.pipe(
    textSchema,
    v.metadata({ minLength: min, maxLength: max }),
    v.trim(),
    v.check((text) => {
      const length = text.length > 2 * max ? Infinity : Array.from(text).length;
      return length >= min && length <= max;
    }, `Text must have ${min} to ${max} characters`),
  );
}

/** Text that draws nothing. U+2800 is the blank Braille cell. */
const INVISIBLE = /^[ \p{Default_Ignorable_Code_Point}\u2800]+$/u;

/** Typed text that is set inside our own sentences, which it must neither break nor turn around. */
export function typedLine(min: number, max: number): v.GenericSchema<string> {
  return v.pipe(
    textSchema,
    v.metadata({ minLength: min, maxLength: max }),
    v.transform((text) =>
      text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').replace(INVISIBLE, ''),
    ),
    typedText(min, max),
  );
}

export const idSchema = v.pipe(textSchema, v.minLength(1), v.maxLength(200));
export const idParamSchema = v.object({ id: idSchema });

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An instant in a reply, in ISO 8601. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

/** A whole number in a query string. */
export const queryCountSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,9}$/, 'Expected a whole number'),
  v.transform(Number),
);

/** The reply of a write that has nothing to tell. */
export const doneSchema = v.object({ ok: v.literal(true) });
export type Done = v.InferOutput<typeof doneSchema>;
export const DONE: Done = { ok: true };
