import * as v from 'valibot';
import { MINUTE } from '../limits/durations';
import { instantSchema, textSchema } from '../wire/fields';
import { LANGUAGES } from './profile';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE;
export const CODE_GUESSES = 5;

export const emailSchema = v.pipe(
  textSchema,
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail('Not an email address'),
);

export const codeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `The code has ${CODE_DIGITS} digits`),
);

const language = v.optional(v.picklist(LANGUAGES), 'en');

export const emailStartSchema = v.object({ email: emailSchema, language });
export type EmailStart = v.InferOutput<typeof emailStartSchema>;

/** Where the code went: a local server with no mail settings prints it. */
export const codeSentSchema = v.object({ delivery: v.picklist(['mail', 'terminal']) });
export type CodeSent = v.InferOutput<typeof codeSentSchema>;

export const emailVerifySchema = v.object({ email: emailSchema, code: codeSchema, language });
export type EmailVerify = v.InferOutput<typeof emailVerifySchema>;

export const sessionSchema = v.object({ token: v.string(), userId: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

export const passkeySchema = v.object({
  id: v.string(),
  /** The device on which it was added. */
  device: v.string(),
  createdAt: instantSchema,
  lastUsedAt: v.nullable(instantSchema),
});
export type Passkey = v.InferOutput<typeof passkeySchema>;

export const signedInDeviceSchema = v.object({
  id: v.string(),
  device: v.string(),
  current: v.boolean(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
});
export type SignedInDevice = v.InferOutput<typeof signedInDeviceSchema>;
