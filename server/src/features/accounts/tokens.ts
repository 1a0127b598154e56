import { errors, jwtVerify, SignJWT } from 'jose';
import type { Session } from '@sticker-trade/core/accounts/sign-in';
import type { Context } from '../../platform/context';

/** A stored sign-in. The token is made from it on the way out, so no table ever holds one. */
export interface SignIn {
  userId: string;
  signInId: string;
}

export async function sessionOf(
  { secret }: Context,
  { userId, signInId }: SignIn,
): Promise<Session> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(signInId)
    .sign(secret);
  return { token, userId };
}

/** The sign-in that a token of ours names. */
export async function signInOf({ secret }: Context, token: string): Promise<SignIn | undefined> {
  try {
    const { payload } = await jwtVerify(token, secret, { algorithms: ['HS256'] });
    return { userId: payload.sub ?? '', signInId: payload.jti ?? '' };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
