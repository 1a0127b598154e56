import * as v from 'valibot';

/** Asks for the page after the one whose `next` is given. */
export const cursorQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,14}\.[a-z0-9]{1,40}$/, 'Not a cursor'))),
});
