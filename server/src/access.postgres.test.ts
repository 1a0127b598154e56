import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApi, createPages } from './api';
import { users } from './features/accounts/schema';
import { API_MATRIX, PAGE_MATRIX, PHOTO, ROLES, withIds } from './testing/access-matrix';
import { plainPhoto } from './testing/photos';
import { sendRaw, UPGRADE } from './testing/raw-request';
import { setScene, TYPED } from './testing/scene';
import { joinChat } from './testing/sockets';
import { undone } from './testing/undone';
import { useServer } from './testing/use-server';

const server = useServer({ env: { REVENUECAT_WEBHOOK_AUTH: 'the store alone' } });

test('every route is in the matrix, and every route of the API in the reference', async () => {
  const stops = [];
  const demo = { ...server.context, settings: { ...server.context.settings, demo: true } };
  const api = createApi(demo, (stop) => stops.push(stop));
  for (const stop of stops) await stop();
  const sorted = (names) => [...new Set(names)].sort();
  const served = ({ routes }) =>
    sorted(routes.map(({ method, path }) => `${method} ${path}`)).filter(
      (name) => name !== 'ALL /*',
    );
  const listed = (matrix) => sorted(matrix.map(([route]) => route));
  expect(listed(API_MATRIX)).toEqual(served(api));
  expect(listed(PAGE_MATRIX)).toEqual(served(createPages()));

  const described = Object.entries((await server.guest.ok.get('/openapi.json')).paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
  );
  expect(sorted(described)).toEqual(served(api).filter((name) => !/\/demo\/|openapi/.test(name)));
});

let usual;
beforeAll(async () => void (usual = await setScene(server)));

/** The scene as the role finds it, and who plays the role. A block cannot be taken back whole. */
async function cast(role) {
  const scene = role === 'blocked' ? await setScene(server) : usual;
  const { owner, partner, stranger } = scene;
  const profiles = await Promise.all([owner, partner, stranger].map((one) => one.ok.get('/me')));
  if (role === 'blocked') await owner.ok.post('/blocks', { userId: partner.id });
  if (role === 'minor') await changeOwner({ adult: false });
  // The flag alone must be enough, so the sign-in is left in place.
  if (role === 'suspended') await changeOwner({ suspendedAt: server.clock.now() });
  const people = { owner, partner, stranger, blocked: partner, suspended: owner, minor: owner };
  return { ...scene, profiles, person: people[role] };
}

async function changeOwner(change) {
  await server.context.db.update(users).set(change).where(eq(users.id, usual.owner.id));
}

/** What a role must never be told, beyond what nobody is. */
function keptFrom(role, ids) {
  const chat = [ids.chat, ids.chatPhoto, ids.proposed, TYPED.ownerMessage, TYPED.partnerMessage];
  const hidden = [TYPED.ownerName, TYPED.ownerMessage, TYPED.ownerComment];
  const outside = [...chat, TYPED.partnerName, TYPED.price];
  return { stranger: chat, blocked: hidden, suspended: outside, 'signed out': outside }[role] ?? [];
}

async function call(person, prefix, route, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const request = {
    method,
    path: `${prefix}${pattern.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`,
    body: body === PHOTO ? await plainPhoto() : JSON.stringify(body),
    headers: {
      'Content-Type': body === PHOTO ? 'image/jpeg' : 'application/json',
      ...(person && { Authorization: `Bearer ${person.token}` }),
      ...(pattern.endsWith('/stream') && UPGRADE),
    },
  };
  const send = () => sendRaw(server.url, request);
  return method === 'GET' ? send() : undone(server, send);
}

describe.each(ROLES)('%s', (role) => {
  const replies = [];
  const secrets = [];
  beforeAll(async () => {
    const { owner, ids, profiles, person } = await cast(role);
    for (const { id, email, zoneId, zoneLat } of profiles) {
      if (id !== person?.id) secrets.push(email, zoneId, String(zoneLat).slice(0, 6));
    }
    if (person !== owner) secrets.push(ids.album, ids.shareToken, ids.scanPhoto, ids.device);
    secrets.push(...keptFrom(role, ids));

    const rows = [
      ...API_MATRIX.map((row) => ['/api', ...row]),
      ...PAGE_MATRIX.map((row) => ['', ...row]),
    ];
    for (const [prefix, route, statuses, example] of rows) {
      const due = Number(statuses.split(' ')[ROLES.indexOf(role)]);
      replies.push({ route, due, ...(await call(person, prefix, route, withIds(example, ids))) });
    }
  });
  afterAll(() => changeOwner({ adult: true, suspendedAt: null }));

  test('gets from each route the status that the matrix gives', () => {
    const wrong = replies.filter(({ status, due }) => status !== due);
    expect(wrong.map(({ route, status, due }) => `${route}: ${status}, not ${due}`)).toEqual([]);
  });

  test("is told nobody else's email, coordinates or private things", () => {
    const leaks = replies.flatMap(({ route, headers, text }) =>
      secrets
        .filter((secret) => (JSON.stringify(headers) + text).includes(secret))
        .map((secret) => `${route}: ${secret}`),
    );
    expect(leaks).toEqual([]);
    const placing = replies.filter(({ text }) => /"\w*(lat|lng|latitude|longitude)":/i.test(text));
    expect(
      placing.map(({ route }) => route).filter((route) => !/ \/(me|zones|openapi)\b/.test(route)),
    ).toEqual([]);
  });

  test('gets the protective headers, and no reply that a shared cache may keep', () => {
    for (const { route, headers } of replies.filter((reply) => !reply.route.endsWith('/stream'))) {
      expect(headers, route).toMatchObject({
        'content-security-policy': expect.stringMatching(
          /default-src 'self'.*frame-ancestors 'none'/,
        ),
        'strict-transport-security': 'max-age=31536000',
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
      });
      if (headers['x-server-time'] && !route.includes('/catalogs'))
        expect(headers['cache-control'], route).toMatch(/no-store|private/);
    }
  });
});

test("a socket's frames hold no email or coordinates", async () => {
  const { owner, partner, ids } = usual;
  const socket = await joinChat(server.url, ids.chat, partner.token);
  await owner.ok.post(`/chats/${ids.chat}/messages`, { body: 'Hello' });
  await owner.ok.post(`/offers/${ids.proposed}/accept`);
  const frames = await socket.received(2);
  await socket.close();
  expect(frames.map(({ type }) => type)).toEqual(['message', 'offer-updated']);
  expect(JSON.stringify(frames)).not.toMatch(/@|zone|"(lat|lng)"/i);
});
