import { Refusal } from '@sticker-trade/core/errors/failures';
import { useSessionStore } from '@/platform/session';
import { albumReplies } from '@/testing/album';
import { fakeServer } from '@/testing/render-screen';
import { InventoryStore, unsyncedIn } from './inventory-store';

function signIn(userId) {
  const session = { token: `token of ${userId}`, userId };
  useSessionStore.setState({ session });
  return new InventoryStore(session);
}

const copies = (wanted) => new Map(Object.entries(wanted));

test('the queue outlives an expired sign-in, and waits for its own account', async () => {
  fakeServer({ 'POST /albums/album/inventory': new Refusal({ code: 'unauthenticated' }) });
  const expired = signIn('ana');
  await expired.change('album', copies({ a: 2 }));
  await expect(expired.flush()).rejects.toThrow('unauthenticated');

  const requests = fakeServer(albumReplies());
  await signIn('beto').flush();
  await expect(expired.flush()).rejects.toThrow('The sign-in has ended');
  expect(requests).toEqual([]);

  const again = signIn('ana');
  await again.flush();
  expect(requests).toMatchObject([{ body: { edits: [{ stickerId: 'a', copies: 2 }] } }]);
  expect(unsyncedIn(again.state.getState())).toBe(0);
});

test('two tabs that never hear of each other both keep their taps', async () => {
  const [left, right] = [signIn('ana'), signIn('ana')];
  await Promise.all([
    left.change('album', copies({ a: 1 })),
    right.change('album', copies({ b: 3 })),
  ]);
  const restarted = signIn('ana');
  await restarted.reload();
  expect(restarted.collection('album')).toEqual(copies({ a: 1, b: 3 }));
});
