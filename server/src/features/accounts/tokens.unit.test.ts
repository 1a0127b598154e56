import { jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { sessionOf, signInOf } from './tokens';

const context = { secret: Buffer.alloc(32, 0xf1) };
const signIn = { userId: 'ana', signInId: 'phone' };
const claims = { sub: 'ana', jti: 'phone' };

test('a token is a standard JWT that names its sign-in', async () => {
  const { token } = sessionOf(context, signIn);
  expect((await jwtVerify(token, context.secret)).payload).toEqual(claims);
  expect(signInOf(context, token)).toEqual(signIn);
});

test('a token that is unsigned, signed otherwise or damaged names nobody', async () => {
  const { token } = sessionOf(context, signIn);
  const wrong = [
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS512' }).sign(context.secret),
    sessionOf({ secret: Buffer.alloc(32, 0xf2) }, signIn).token,
    ...[token.slice(1), token.slice(0, -1), `${token}.more`, '..', 'a.b.c', 'ñ'],
  ];
  expect(wrong.filter((each) => signInOf(context, each))).toEqual([]);
});
