import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Language } from '@sticker-trade/core/accounts/profile';
import {
  CODE_DIGITS,
  CODE_GUESSES,
  CODE_LIFETIME_MS,
  type EmailStart,
  type EmailVerify,
} from '@sticker-trade/core/accounts/sign-in';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after, MINUTE } from '@sticker-trade/core/limits/durations';
import type { Context, Scope } from '../../platform/context';
import { logFault } from '../../platform/log';
import type { Mail } from '../../platform/mail';
import { spendRate } from '../../platform/rates';
import { digest } from '../../platform/secrets';
import { emailCodes } from './schema';
import { accountFor, startSignIn } from './sign-ins';
import type { SignIn } from './tokens';

const MINUTES = CODE_LIFETIME_MS / MINUTE;

/** A code serves only what its mail said it was for. */
type Purpose = 'sign-in' | 'deletion';

const CODE_MAILS: Record<Purpose, Record<Language, (code: string) => Omit<Mail, 'to'>>> = {
  'sign-in': {
    en: (code) => ({
      subject: `${code} is your Sticker Trade code`,
      text: `Type ${code} to sign in. It works once, for ${MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this mail.\n`,
    }),
    es: (code) => ({
      subject: `${code} es tu código de Sticker Trade`,
      text: `Escribe ${code} para entrar. Sirve una sola vez, durante ${MINUTES} minutos.\n\nSi no lo pediste, puedes ignorar este correo.\n`,
    }),
  },
  deletion: {
    en: (code) => ({
      subject: `${code} is the code to delete your Sticker Trade account`,
      text: `Type ${code} to delete your account for good. It works once, for ${MINUTES} minutes.\n\nIf you did not ask for it, ignore this mail and your account stays as it is.\n`,
    }),
    es: (code) => ({
      subject: `${code} es el código para eliminar tu cuenta de Sticker Trade`,
      text: `Escribe ${code} para eliminar tu cuenta para siempre. Sirve una sola vez, durante ${MINUTES} minutos.\n\nSi no lo pediste, ignora este correo y tu cuenta sigue igual.\n`,
    }),
  },
};

/** Replaces the address's code, and returns the mail to send once that has been committed. */
export async function issueCode(
  scope: Scope,
  { email, language }: EmailStart,
  clientAddress: string,
  purpose: Purpose = 'sign-in',
): Promise<Mail> {
  await spendRate(scope, 'codesPerIp', clientAddress);
  await spendRate(scope, 'codesPerAddress', email);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    code: digest(scope, 'code', purpose, email, code),
    guesses: 0,
    expiresAt: after(scope.now, CODE_LIFETIME_MS),
  };
  await scope.db
    .insert(emailCodes)
    .values({ address: digest(scope, 'address', email), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.address, set: fresh });
  return { to: email, ...CODE_MAILS[purpose][language](code) };
}

/** A code cannot wait in the outbox, where it would lie unhashed, and its reader is waiting. */
export async function sendCode({ mailer, log }: Context, mail: Mail): Promise<void> {
  await mailer.send(mail).catch((error: unknown) => {
    logFault(log, error, 'mailing a sign-in code');
    refuse({ code: 'mail-failed' });
  });
}

/** Gives false for a wrong code, rather than refusing, so that the spent guess is committed. */
export async function spendCode(
  scope: Scope,
  { email, code }: EmailVerify,
  purpose: Purpose,
): Promise<boolean> {
  const thisAddress = eq(emailCodes.address, digest(scope, 'address', email));
  const [stored] = await scope.db
    .update(emailCodes)
    .set({ guesses: sql`${emailCodes.guesses} + 1` })
    .where(
      and(thisAddress, lt(emailCodes.guesses, CODE_GUESSES), gt(emailCodes.expiresAt, scope.now)),
    )
    .returning({ code: emailCodes.code });
  if (stored?.code !== digest(scope, 'code', purpose, email, code)) return false;

  await scope.db.delete(emailCodes).where(thisAddress);
  return true;
}

/** Gives null for a wrong code. */
export async function redeemCode(
  scope: Scope,
  given: EmailVerify,
  device: string,
): Promise<SignIn | null> {
  if (!(await spendCode(scope, given, 'sign-in'))) return null;
  return startSignIn(scope, await accountFor(scope, given.email, given.language), device);
}
