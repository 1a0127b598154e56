import type { ProfileChange } from '@sticker-trade/core/accounts/profile';
import { passkeys } from '../features/accounts/schema';
import { accountFor, startSignIn } from '../features/accounts/sign-ins';
import { sessionOf } from '../features/accounts/tokens';
import { newId } from '../platform/ids';
import { createClient, type Client } from './client';
import { makePro } from './plans';
import type { TestServer } from './test-server';
import { newTown } from './zones';

export interface Person extends Client {
  id: string;
  email: string;
  token: string;
  zoneId: string;
}

/** Signs in at the address without the mail, making the account if it is new. */
export async function signIn(server: TestServer, email: string): Promise<Omit<Person, 'zoneId'>> {
  const started = await server.transact(async (scope) =>
    startSignIn(scope, await accountFor(scope, email, 'en'), 'Test'),
  );
  const { token, userId } = sessionOf(server.context, started);
  return { ...createClient(server.url, token), id: userId, email, token };
}

/** An adult with a profile. Without a `zoneId` they live alone, in a town of their own. */
export async function signUp(
  server: TestServer,
  { pro = false, ...profile }: ProfileChange & { pro?: boolean } = {},
): Promise<Person> {
  const person = await signIn(server, `${newId()}@example.test`);
  const zoneId = profile.zoneId ?? (await newTown(server)());
  await person.ok.patch('/me', { displayName: 'Test collector', adult: true, ...profile, zoneId });
  if (pro) await makePro(server, person);
  return { ...person, zoneId };
}

/** The id of a passkey from "Android" that can be listed and removed, but signs nobody in. */
export async function addPasskey(server: TestServer, person: { id: string }): Promise<string> {
  const id = newId();
  const credential = { credentialId: id, publicKey: 'AA', counter: 0, device: 'Android' };
  await server.context.db
    .insert(passkeys)
    .values({ id, userId: person.id, ...credential, createdAt: server.clock.now() });
  return id;
}
