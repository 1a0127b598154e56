import jws from 'jws';
import type { Session } from '@sticker-trade/core/accounts/sign-in';
import type { Context } from '../../platform/context';

/** A stored sign-in. The token is made from it on the way out, so no table ever holds one. */
export interface SignIn {
  userId: string;
  signInId: string;
}

export function sessionOf({ secret }: Context, { userId, signInId }: SignIn): Session {
  const payload = { sub: userId, jti: signInId };
  return { token: jws.sign({ header: { alg: 'HS256' }, payload, secret }), userId };
}

/**
 * The sign-in that a token of ours names. Web Crypto would check it on the thread pool, where every
 * request would wait behind the photos being encoded.
 */
export function signInOf({ secret }: Context, token: string): SignIn | undefined {
  if (!jws.isValid(token) || !jws.verify(token, 'HS256', secret)) return undefined;
  const { sub, jti } = jws.decode(token, { json: true })?.payload as Record<'sub' | 'jti', string>;
  return { userId: sub, signInId: jti };
}
