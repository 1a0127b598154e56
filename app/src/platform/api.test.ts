import { Refusal } from '@sticker-trade/core/errors/failures';
import { onlineManager } from '@tanstack/react-query';
import { fakeServer } from '@/testing/render-screen';
import { API_ADDRESS, NetworkFailure, send } from './api';
import { queryClient } from './query-client';
import { SAVED_QUERIES_ROOM } from './saved-queries';
import { restoreServerClock, serverNow } from './server-clock';
import { currentSession, endSession, startSession } from './session';
import { accountStorage } from './storage';

const ANA = { token: 'ana-token', userId: 'ana' };
const post = (userId = 'beto') =>
  send(`${API_ADDRESS}/chats`, { method: 'POST', json: { userId } });

beforeEach(async () => {
  onlineManager.setOnline(true);
  await startSession(ANA);
});

test('a write that got no answer is sent again with the same key, and the next write has a new one', async () => {
  const requests = fakeServer({
    'POST /chats': () => (requests.length === 1 ? new TypeError('Network request failed') : {}),
  });
  await post();
  await post();

  const keys = requests.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.stringMatching(/^.{21}$/), keys[0], expect.any(String)]);
  expect(keys[2]).not.toBe(keys[0]);
  expect(requests[1].body).toEqual({ userId: 'beto' });
  expect(requests[1].headers.get('Authorization')).toBe('Bearer ana-token');
});

test("the person's second try at an unanswered write keeps its key, and another write does not", async () => {
  onlineManager.setOnline(false);
  const requests = fakeServer({ 'POST /chats': new TypeError('Network request failed') });
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  await expect(post('caro')).rejects.toBeInstanceOf(NetworkFailure);

  const [first, second, other] = requests.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(second).toBe(first);
  expect(other).not.toBe(first);
});

test('a refusal is thrown with its data, and is not sent again', async () => {
  const failure = { code: 'plan-limit', limit: 'openChats' } as const;
  const requests = fakeServer({ 'POST /chats': new Refusal(failure) });
  await expect(post()).rejects.toMatchObject({ failure });
  expect(requests).toHaveLength(1);
});

test("only the server's own 401 signs out: not a lost connection, nor a captive portal", async () => {
  onlineManager.setOnline(false);
  fakeServer({ 'POST /chats': new TypeError('Network request failed') });
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  globalThis.fetch = async () => new Response('<h1>Hotel wifi</h1>', { status: 401 });
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  expect(currentSession()).toEqual(ANA);

  fakeServer({ 'POST /chats': new Refusal({ code: 'unauthenticated' }) });
  await expect(post()).rejects.toBeInstanceOf(Refusal);
  expect(currentSession()).toBeNull();
});

test("a late 401 for the previous person does not end the next one's sign-in", async () => {
  const beto = { token: 'beto-token', userId: 'beto' };
  fakeServer({
    'POST /chats': async () => {
      await startSession(beto);
      return new Refusal({ code: 'unauthenticated' });
    },
  });
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  expect(currentSession()).toEqual(beto);
});

test('nothing is sent again in the name of someone who has signed out', async () => {
  const requests = fakeServer({
    'POST /chats': async () => {
      await endSession({ byChoice: true });
      return new TypeError('Network request failed');
    },
  });
  await expect(post()).rejects.toBeInstanceOf(NetworkFailure);
  expect(requests).toHaveLength(1);
});

test("the clock follows the server's, and its offset is saved for the next start", async () => {
  const ahead = Date.now() + 3_600_000;
  globalThis.fetch = async () => new Response('{}', { headers: { 'X-Server-Time': `${ahead}` } });
  await post();
  await restoreServerClock();
  expect(serverNow()).toBeGreaterThanOrEqual(ahead);
  expect(serverNow()).toBeLessThan(ahead + 60_000);
});

test('saved queries return for their own account alone, and signing out keeps only queued work', async () => {
  const meta = { keepOffline: true };
  await queryClient.fetchQuery({ queryKey: ['albums'], queryFn: () => ['liga-mx'], meta });
  await queryClient.fetchQuery({ queryKey: ['chats'], queryFn: () => ['hola'] });
  await accountStorage('ana').setItem('queue', 'one tap');

  await startSession({ token: 'beto-token', userId: 'beto' });
  expect(queryClient.getQueryData(['albums'])).toBeUndefined();

  await startSession(ANA);
  expect(queryClient.getQueryState(['albums'])).toMatchObject({
    data: ['liga-mx'],
    isInvalidated: true,
  });
  expect(queryClient.getQueryData(['chats'])).toBeUndefined();

  await endSession({ byChoice: true });
  expect(await accountStorage('ana').entries()).toEqual([['queue', 'one tap']]);
});

test("copies of the server's data keep to their share of the storage, and the oldest goes first", async () => {
  const third = 'x'.repeat(SAVED_QUERIES_ROOM / 3);
  queryClient.setQueryDefaults(['catalog'], { meta: { keepOffline: true } });
  for (const age of [1, 2, 3])
    queryClient.setQueryData(['catalog', age], third, { updatedAt: age });

  await startSession(ANA);
  const kept = queryClient.getQueriesData({ queryKey: ['catalog'] }).map(([[, age]]) => age);
  expect(kept).toEqual([2, 3]);
});
