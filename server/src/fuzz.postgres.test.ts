import { expect, test } from 'vitest';
import { newId } from './platform/ids';
import { API_MATRIX, PAGE_MATRIX, withIds } from './testing/access-matrix';
import { FORM, requestsFor } from './testing/fuzz/requests';
import { createDice } from './testing/fuzz/variants';
import { signIn, signUp } from './testing/people';
import { plainPhoto } from './testing/photos';
import { sendRaw } from './testing/raw-request';
import { setScene } from './testing/scene';
import { undone } from './testing/undone';
import { useServer } from './testing/use-server';

const { FUZZ_SEED = '1', FUZZ_EFFORT = '1' } = process.env;
const STORE_KEY = 'the store alone';

const server = useServer({
  env: {
    WEB_DIR: 'app/public',
    PUBLIC_URL: 'https://stickers.example',
    REVENUECAT_WEBHOOK_AUTH: STORE_KEY,
  },
});

const file = { params: { file: 'index.html' } };
const WEB_APP = ['GET /:file', 'GET /assets/:file'].map((route) => [route, '', file]);

/** Pages are not in the reference, and all that they take is text. */
function pageOperation(route) {
  const schema = { type: 'string' };
  const inPath = [...route.matchAll(/:(\w+)/g)].map(([, name]) => ({ in: 'path', name, schema }));
  const properties = { email: { ...schema, format: 'email' }, code: schema };
  const form = {
    content: { [FORM]: { schema: { type: 'object', properties, required: ['email'] } } },
  };
  return {
    parameters: [...inPath, { in: 'query', name: 'lang', schema }],
    requestBody: route.startsWith('POST') ? form : undefined,
  };
}

async function targets() {
  const { paths } = await server.guest.ok.get('/openapi.json');
  const inApi = API_MATRIX.flatMap(([route, , example]) => {
    const [method, pattern] = route.split(' ');
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    return operation ? [[`${method} /api${pattern}`, operation, example]] : [];
  });
  const pages = [...PAGE_MATRIX, ...WEB_APP];
  return [...inApi, ...pages.map(([route, , example]) => [route, pageOperation(route), example])];
}

test(
  'no request made from the reference, valid or malformed, gives a 5xx',
  { timeout: 90_000 * Number(FUZZ_EFFORT) },
  async () => {
    const { owner, partner, ids } = await setScene(server);
    const withNoProfile = await signIn(server, 'new@example.test');
    const withNoAlbum = await signUp(server, { zoneId: owner.zoneId });
    const otherTokens = [partner, withNoProfile, withNoAlbum].map(({ token }) => token);
    const photo = await plainPhoto();
    // A photo for the new scan would start the real recogniser, which has tests of its own.
    const real = Object.values(ids).filter((id) => id !== ids.newScan);
    const dice = createDice(Number(FUZZ_SEED), Number(FUZZ_EFFORT), [...real, owner.zoneId]);
    const faults = [];
    const statuses = {};

    for (const [route, operation, example] of await targets()) {
      const Authorization = route.endsWith('revenuecat') ? STORE_KEY : `Bearer ${owner.token}`;
      const materials = { example: withIds(example, ids), photo, dice, otherTokens };
      for (const request of requestsFor(route, operation, materials)) {
        const headers = { Authorization, 'Idempotency-Key': newId(), ...request.headers };
        const send = () => sendRaw(server.url, { ...request, headers });
        const { status } = await (request.method === 'GET' ? send() : undone(server, send));
        statuses[status] = (statuses[status] ?? 0) + 1;
        if (status >= 500) {
          const parts = [request.path, JSON.stringify(request.headers), String(request.body)];
          faults.push(`${request.method} ${parts.map((part) => part.slice(0, 150)).join(' ')}`);
        }
      }
    }
    console.log('Replies by status:', statuses);
    expect(faults).toEqual([]);
    expect(server.logs.filter((line) => line.includes('"fault"'))).toEqual([]);
    expect(statuses[200], 'requests that went all the way').toBeGreaterThan(200);
  },
);
