import { Hono } from 'hono';
import * as v from 'valibot';
import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  passkeyOptionsSchema,
} from '@sticker-trade/core/accounts/passkey-credentials';
import { meSchema, profileChangeSchema } from '@sticker-trade/core/accounts/profile';
import {
  codeSentSchema,
  emailStartSchema,
  emailVerifySchema,
  passkeySchema,
  sessionSchema,
  signedInDeviceSchema,
} from '@sticker-trade/core/accounts/sign-in';
import { refuse } from '@sticker-trade/core/errors/failures';
import { doneSchema, idParamSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, clientAddress, type Env } from '../../platform/http/request';
import { body, param, route } from '../../platform/http/route';
import { forgetAnswer, write, writePublic } from '../../platform/http/write';
import type { Mail } from '../../platform/mail';
import { spendRate } from '../../platform/rates';
import { deviceName } from './device-name';
import { issueCode, redeemCode, sendCode } from './email-codes';
import {
  addPasskey,
  listPasskeys,
  registrationOptions,
  removePasskey,
  signInOptions,
  signInWithPasskey,
} from './passkeys';
import { changeProfile, readMe } from './profile';
import { relyingParty } from './relying-party';
import { endSignIn, listSignIns } from './sign-ins';
import { sessionOf } from './tokens';

export const accountRoutes = new Hono<Env>()
  .post(
    '/auth/email/start',
    route({ summary: 'Send a sign-in code', access: 'public', reply: codeSentSchema }),
    body(emailStartSchema),
    async (c) => {
      const unsent: Mail[] = [];
      const reply = await writePublic(c, async (scope) => {
        unsent.push(await issueCode(scope, c.req.valid('json'), clientAddress(c)));
        return { delivery: scope.mailer.delivery };
      });
      try {
        for (const mail of unsent) await sendCode(c.var.context, mail);
      } catch (error) {
        await forgetAnswer(c);
        throw error;
      }
      return c.json(reply);
    },
  )
  .post(
    '/auth/email/verify',
    route({ summary: 'Sign in with a code', access: 'public', reply: sessionSchema }),
    body(emailVerifySchema),
    async (c) => {
      const signIn = await writePublic(c, (scope) =>
        redeemCode(scope, c.req.valid('json'), deviceName(c)),
      );
      return c.json(sessionOf(c.var.context, signIn ?? refuse({ code: 'wrong-code' })));
    },
  )
  .post(
    '/auth/passkey/options',
    route({ summary: 'Begin a passkey sign-in', access: 'public', reply: passkeyOptionsSchema }),
    async (c) => {
      const options = await writePublic(c, async (scope) => {
        await spendRate(scope, 'passkeyAttemptsPerIp', clientAddress(c));
        return signInOptions(scope, relyingParty(c));
      });
      return c.json(options);
    },
  )
  .post(
    '/auth/passkey/verify',
    route({ summary: 'Sign in with a passkey', access: 'public', reply: sessionSchema }),
    body(passkeyAssertionSchema),
    async (c) => {
      const signIn = await writePublic(c, (scope) =>
        signInWithPasskey(scope, relyingParty(c), c.req.valid('json'), deviceName(c)),
      );
      return c.json(sessionOf(c.var.context, signIn));
    },
  )
  .post(
    '/auth/sign-out',
    route({ summary: 'End this sign-in', access: 'signed-in', reply: doneSchema }),
    async (c) => c.json(await write(c, (caller) => endSignIn(caller, caller.signInId))),
  )
  .get('/me', route({ summary: 'My profile', access: 'signed-in', reply: meSchema }), async (c) =>
    c.json(await readMe(callerOf(c))),
  )
  .patch(
    '/me',
    route({ summary: 'Change my profile', access: 'signed-in', reply: meSchema }),
    body(profileChangeSchema),
    async (c) => c.json(await write(c, (caller) => changeProfile(caller, c.req.valid('json')))),
  )
  .get(
    '/me/passkeys',
    route({
      summary: 'My passkeys',
      access: 'signed-in',
      reply: v.object({ passkeys: v.array(passkeySchema) }),
    }),
    async (c) => c.json({ passkeys: await listPasskeys(callerOf(c)) }),
  )
  .post(
    '/me/passkeys/options',
    route({ summary: 'Begin adding a passkey', access: 'signed-in', reply: passkeyOptionsSchema }),
    async (c) => c.json(await write(c, (caller) => registrationOptions(caller, relyingParty(c)))),
  )
  .post(
    '/me/passkeys',
    route({ summary: 'Add a passkey', access: 'signed-in', reply: passkeySchema }),
    body(passkeyAttestationSchema),
    async (c) =>
      c.json(
        await write(c, (caller) =>
          addPasskey(caller, relyingParty(c), c.req.valid('json'), deviceName(c)),
        ),
      ),
  )
  .delete(
    '/me/passkeys/:id',
    route({ summary: 'Remove a passkey', access: 'signed-in', reply: doneSchema }),
    param(idParamSchema),
    async (c) => c.json(await write(c, (caller) => removePasskey(caller, c.req.valid('param').id))),
  )
  .get(
    '/me/devices',
    route({
      summary: 'My signed-in devices',
      access: 'signed-in',
      reply: v.object({ devices: v.array(signedInDeviceSchema) }),
    }),
    async (c) => c.json({ devices: await listSignIns(callerOf(c)) }),
  )
  .delete(
    '/me/devices/:id',
    route({ summary: 'Sign a device out', access: 'signed-in', reply: doneSchema }),
    param(idParamSchema),
    async (c) => c.json(await write(c, (caller) => endSignIn(caller, c.req.valid('param').id))),
  );

export type AccountRoutes = typeof accountRoutes;
