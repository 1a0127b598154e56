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

const CODE_MAILS: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: `${code} is your Sticker Trade code`,
    text: `Type ${code} to sign in. It works once, for ${MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this mail.\n`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Sticker Trade`,
    text: `Escribe ${code} para entrar. Sirve una sola vez, durante ${MINUTES} minutos.\n\nSi no lo pediste, puedes ignorar este correo.\n`,
  }),
};

/** Replaces the address's code, and returns the mail to send once that has been committed. */
export async function issueCode(
  scope: Scope,
  { email, language }: EmailStart,
  clientAddress: string,
): Promise<Mail> {
  await spendRate(scope, 'codesPerIp', clientAddress);
  await spendRate(scope, 'codesPerAddress', email);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    code: digest(scope, 'code', email, code),
    guesses: 0,
    expiresAt: after(scope.now, CODE_LIFETIME_MS),
  };
  await scope.db
    .insert(emailCodes)
    .values({ address: digest(scope, 'address', email), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.address, set: fresh });
  return { to: email, ...CODE_MAILS[language](code) };
}

/** A code cannot wait in the outbox, where it would lie unhashed, and its reader is waiting. */
export async function sendCode({ mailer, log }: Context, mail: Mail): Promise<void> {
  await mailer.send(mail).catch((error: unknown) => {
    logFault(log, error, 'mailing a sign-in code');
    refuse({ code: 'mail-failed' });
  });
}

/** Gives null for a wrong code, rather than refusing, so that the spent guess is committed. */
export async function redeemCode(
  scope: Scope,
  { email, code, language }: EmailVerify,
  device: string,
): Promise<SignIn | null> {
  const thisAddress = eq(emailCodes.address, digest(scope, 'address', email));
  const [stored] = await scope.db
    .update(emailCodes)
    .set({ guesses: sql`${emailCodes.guesses} + 1` })
    .where(
      and(thisAddress, lt(emailCodes.guesses, CODE_GUESSES), gt(emailCodes.expiresAt, scope.now)),
    )
    .returning({ code: emailCodes.code });
  if (stored?.code !== digest(scope, 'code', email, code)) return null;

  await scope.db.delete(emailCodes).where(thisAddress);
  return startSignIn(scope, await accountFor(scope, email, language), device);
}
