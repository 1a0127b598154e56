import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { and, eq, gt } from 'drizzle-orm';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
} from '@sticker-trade/core/accounts/passkey-credentials';
import type { Passkey } from '@sticker-trade/core/accounts/sign-in';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { after, MINUTE } from '@sticker-trade/core/limits/durations';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Caller, Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { digest } from '../../platform/secrets';
import { lockUsers } from './fragments';
import type { RelyingParty } from './relying-party';
import { passkeyChallenges, passkeys } from './schema';
import { startSignIn } from './sign-ins';
import type { SignIn } from './tokens';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE;
const SIGNING_IN = 'signing in';

/** `purpose` is the id of the person adding a passkey, so no challenge serves anyone else. */
async function keepChallenge(scope: Scope, purpose: string, challenge: string): Promise<void> {
  const id = digest(scope, 'challenge', purpose, challenge);
  await scope.db
    .insert(passkeyChallenges)
    .values({ id, expiresAt: after(scope.now, CHALLENGE_LIFETIME_MS) });
}

function expectations(scope: Scope, purpose: string, party: RelyingParty) {
  const expectedChallenge = async (challenge: string): Promise<boolean> => {
    const id = digest(scope, 'challenge', purpose, challenge);
    const spent = await scope.db
      .delete(passkeyChallenges)
      .where(and(eq(passkeyChallenges.id, id), gt(passkeyChallenges.expiresAt, scope.now)))
      .returning();
    return spent.length > 0;
  };
  return { expectedChallenge, expectedOrigin: party.origins, expectedRPID: party.id };
}

function refusePasskey(): never {
  return refuse({ code: 'passkey-refused' });
}

function toPasskey({ id, device, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey {
  return {
    id,
    device,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export async function registrationOptions(
  caller: Caller,
  party: RelyingParty,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const user = only(await lockUsers(caller, [caller.userId]));
  const options = await generateRegistrationOptions({
    rpName: 'Sticker Trade',
    rpID: party.id,
    userID: new TextEncoder().encode(user.id),
    userName: user.email ?? user.id,
    userDisplayName: user.displayName,
    excludeCredentials: await caller.db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, user.id)),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(caller, user.id, options.challenge);
  return options;
}

export async function addPasskey(
  caller: Caller,
  party: RelyingParty,
  attestation: PasskeyAttestation,
  device: string,
): Promise<Passkey> {
  const { db, userId, now } = caller;
  await lockUsers(caller, [userId]);
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...attestation, clientExtensionResults: {} },
    ...expectations(caller, userId, party),
  }).catch(refusePasskey);
  const { id: credentialId, counter, publicKey } = registrationInfo?.credential ?? refusePasskey();
  const key = Buffer.from(publicKey).toString('base64url');
  const [added] = await db
    .insert(passkeys)
    .values({ id: newId(), userId, credentialId, counter, publicKey: key, device, createdAt: now })
    .onConflictDoNothing()
    .returning();
  return toPasskey(added ?? refusePasskey());
}

export async function signInOptions(
  scope: Scope,
  party: RelyingParty,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    userVerification: 'required',
  });
  await keepChallenge(scope, SIGNING_IN, options.challenge);
  return options;
}

export async function signInWithPasskey(
  scope: Scope,
  party: RelyingParty,
  assertion: PasskeyAssertion,
  device: string,
): Promise<SignIn> {
  const [stored] = await scope.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, assertion.id));
  const { id, userId, counter, publicKey } = stored ?? refusePasskey();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    credential: { id: assertion.id, counter, publicKey: Buffer.from(publicKey, 'base64url') },
    ...expectations(scope, SIGNING_IN, party),
  }).catch(refusePasskey);
  if (!verified) refusePasskey();

  const signIn = await startSignIn(scope, userId, device);
  await scope.db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: scope.now })
    .where(eq(passkeys.id, id));
  return signIn;
}

export async function listPasskeys({ db, userId }: Caller): Promise<Passkey[]> {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  return rows.map(toPasskey);
}

export async function removePasskey({ db, userId }: Caller, id: string): Promise<Done> {
  const [removed] = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
    .returning({ id: passkeys.id });
  found(removed);
  return DONE;
}
