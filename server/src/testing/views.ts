import { createHash } from 'node:crypto';
import { isNotNull } from 'drizzle-orm';
import { users } from '../features/accounts/schema';
import { signIn } from './people';
import { pathOf } from './photos';
import type { TestServer } from './test-server';

interface Listed {
  id: string;
  photoUrl: string;
  stickerId: string;
  url: string;
}

/** What each person sees through the API, by address and path, with photos as their hashes. */
export async function everyonesView(server: TestServer): Promise<Record<string, unknown>> {
  const rows = await server.context.db
    .select({ email: users.email })
    .from(users)
    .where(isNotNull(users.email));
  // Signing in marks a person as active, which others see, so everyone does so first.
  const people = await Promise.all(rows.map(({ email }) => signIn(server, String(email))));
  const view: Record<string, unknown> = {};
  for (const person of people) {
    const see = async (path: string, list = ''): Promise<Listed[]> => {
      const body = (await person.ok.get(path)) as Record<string, Listed[]> | Buffer;
      const isPhoto = body instanceof Buffer;
      view[`${person.email} ${path}`] = isPhoto
        ? createHash('sha256').update(body).digest('hex')
        : body;
      return isPhoto ? [] : ((body as Record<string, Listed[]>)[list] ?? []);
    };
    for (const path of ['/me', '/me/passkeys', '/matches', '/alerts', '/offers', '/blocks'])
      await see(path);
    const isPro = (view[`${person.email} /me`] as { plan: string }).plan === 'pro';
    for (const { id } of await see('/albums', 'albums')) {
      // An inventory's items come in no particular order.
      (await see(`/albums/${id}/inventory`, 'items')).sort((a, b) =>
        a.stickerId.localeCompare(b.stickerId),
      );
      for (const { url } of isPro ? await see(`/albums/${id}/photos`, 'photos') : [])
        await see(pathOf(url));
    }
    for (const { id } of await see('/chats', 'chats')) await see(`/chats/${id}/messages`);
    for (const { photoUrl } of await see('/listings', 'listings')) await see(pathOf(photoUrl));
  }
  return view;
}
