import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import type { PushDevice } from '@sticker-trade/core/alerts/push-device';
import { Hono } from 'hono';
import { importJWK, jwtVerify } from 'jose';
import { serveOnLoopback, type Loopback } from './loopback';

interface ExpoMessage {
  to: string;
  title: string;
  body: string;
  data: unknown;
}

export interface ExpoService extends Loopback {
  /** Every batch that was posted, taken or not. */
  requests: ExpoMessage[][];
  taken: ExpoMessage[];
  /** Statuses with which to answer the next batches. */
  failures: number[];
  /** By token: the error in its ticket, and the error in its receipt. */
  ticketErrors: Map<string, string>;
  receiptErrors: Map<string, string>;
  /** Tokens whose receipts are not ready yet. */
  unready: Set<string>;
}

const requestError = (status: number, code: string, details?: unknown): Response =>
  Response.json({ errors: [{ code, message: code, details }] }, { status });

const resultOf = (error: string | undefined, ok: object): object =>
  error ? { status: 'error', message: error, details: { error } } : { status: 'ok', ...ok };

/** Expo's push API as its guide describes it. A token that holds "foreign" is another project's. */
export async function startExpoService(accessToken?: string): Promise<ExpoService> {
  const state: Omit<ExpoService, keyof Loopback> = {
    requests: [],
    taken: [],
    failures: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    unready: new Set(),
  };
  const tokenByTicket = new Map<string, string>();
  const app = new Hono()
    .use(async (c, next) =>
      c.req.header('authorization') === (accessToken && `Bearer ${accessToken}`)
        ? next()
        : requestError(401, 'UNAUTHORIZED'),
    )
    .post('/--/api/v2/push/send', async (c) => {
      const messages = await c.req.json<ExpoMessage[]>();
      state.requests.push(messages);
      const status = state.failures.shift();
      if (status) return requestError(status, status === 429 ? 'TOO_MANY_REQUESTS' : 'API_ERROR');
      if (messages.length > 100) return requestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const tokens = messages.map(({ to }) => to);
      const foreign = tokens.filter((token) => token.includes('foreign'));
      if (foreign.length > 0 && foreign.length < tokens.length) {
        return requestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', {
          '@other/app': foreign,
          '@club/stickers': tokens.filter((token) => !foreign.includes(token)),
        });
      }
      const data = messages.map((message) => {
        const [id, error] = [randomUUID(), state.ticketErrors.get(message.to)];
        tokenByTicket.set(id, message.to);
        if (!error) state.taken.push(message);
        return resultOf(error, { id });
      });
      return c.json({ data });
    })
    .post('/--/api/v2/push/getReceipts', async (c) => {
      const { ids } = await c.req.json<{ ids: string[] }>();
      if (ids.length > 1000) return requestError(400, 'PUSH_TOO_MANY_RECEIPTS');
      const receipts = [...tokenByTicket]
        .filter(([id, token]) => ids.includes(id) && !state.unready.has(token))
        .map(([id, token]) => [id, resultOf(state.receiptErrors.get(token), {})] as const);
      return c.json({ data: Object.fromEntries(receipts) });
    });
  return { ...state, ...(await serveOnLoopback(app)) };
}

export interface Browser {
  device: PushDevice;
  /** The decrypted payloads that reached this browser. */
  shown: unknown[];
  /** Statuses with which its push service answers next. */
  failures: number[];
}

export interface BrowserPushService extends Loopback {
  /** A subscription that takes only pushes signed with this VAPID key. */
  subscribe(publicKey: string): Browser;
}

async function isSignedBy(
  authorization: string,
  publicKey: string,
  audience: string,
): Promise<boolean> {
  const [, token = '', key] = /^vapid t=(.+), k=(.+)$/.exec(authorization) ?? [];
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
    half.toString('base64url'),
  );
  const jwk = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
  const signed = await jwtVerify(token, jwk, { audience, requiredClaims: ['sub', 'exp'] }).catch(
    () => null,
  );
  return key === publicKey && signed !== null;
}

/** One record of RFC 8188, with the keys of RFC 8291. */
function decrypt(body: Buffer, keys: ReturnType<typeof createECDH>, auth: Buffer): unknown {
  const [salt, sender, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), keys.getPublicKey(), sender]);
  const secret = Buffer.from(hkdfSync('sha256', keys.computeSecret(sender), auth, info, 32));
  const derive = (name: string, bytes: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, bytes));
  const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  cipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
}

/** A push service of RFC 8030 with the browsers behind it. */
export async function startBrowserPushService(): Promise<BrowserPushService> {
  const subscriptions = new Map<string, (request: Request) => Promise<number>>();
  const loopback = await serveOnLoopback(
    new Hono().post('/push/:id', async (c) => {
      const status = (await subscriptions.get(c.req.param('id'))?.(c.req.raw)) ?? 404;
      return new Response(null, { status });
    }),
  );
  return {
    ...loopback,
    subscribe(publicKey) {
      const [id, keys, auth] = [randomUUID(), createECDH('prime256v1'), randomBytes(16)];
      const browser: Browser = {
        device: {
          channel: 'web',
          token: `${loopback.url}/push/${id}`,
          keys: { p256dh: keys.generateKeys('base64url'), auth: auth.toString('base64url') },
        },
        shown: [],
        failures: [],
      };
      subscriptions.set(id, async (request) => {
        const failure = browser.failures.shift();
        if (failure) return failure;
        if (!request.headers.has('ttl')) return 400;
        if (request.headers.get('content-encoding') !== 'aes128gcm') return 400;
        if (
          !(await isSignedBy(request.headers.get('authorization') ?? '', publicKey, loopback.url))
        )
          return 403;
        const body = Buffer.from(await request.arrayBuffer());
        if (body.length > 4096) return 413;
        browser.shown.push(decrypt(body, keys, auth));
        return 201;
      });
      return browser;
    },
  };
}
