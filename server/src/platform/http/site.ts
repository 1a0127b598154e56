import { fileURLToPath } from 'node:url';
import { Hono, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { Refusal } from '@sticker-trade/core/errors/failures';
import type { Context } from '../context';
import { keepDiskReserve } from './disk-space';
import { failureReply } from './failure-reply';
import { localOnly } from './local-only';
import type { Env } from './request';
import { webApp } from './web-app';

const SELF = "'self'";

const protectiveHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // React Native for Web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    mediaSrc: [SELF, 'blob:'],
    workerSrc: [SELF, 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
  permissionsPolicy: { camera: ['self'], geolocation: [], microphone: [] },
  strictTransportSecurity: 'max-age=31536000',
  xFrameOptions: 'DENY',
});

/** It has the route's pattern and never its address, which can hold a share link or a search. */
export interface RequestRecord {
  method: string;
  route: string;
  status: number;
  ms: number;
}

function recordRequests(observe?: (request: RequestRecord) => void): MiddlewareHandler<Env> {
  return async (c, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(10 * (performance.now() - started)) / 10;
    const request = { method: c.req.method, route: routePath(c), status: c.res.status, ms };
    c.var.context.log.info(request, 'request');
    observe?.(request);
  };
}

interface SiteParts {
  api: Hono<Env>;
  pages: Hono<Env>;
  observe?: (request: RequestRecord) => void;
}

/** Everything on the port: the API under `/api`, pages made by the server, and the web app. */
export function createSite(context: Context, { api, pages, observe }: SiteParts): Hono<Env> {
  const { mode, lan, WEB_DIR, DATA_DIR, DATABASE_URL } = context.settings;
  const site = new Hono<Env>()
    .use((c, next) => {
      c.set('context', context);
      return next();
    })
    .use(recordRequests(observe), protectiveHeaders);
  if (mode === 'local') {
    // Expo's development server has a port of its own.
    site.use(localOnly(lan), cors({ exposeHeaders: ['X-Server-Time', 'Retry-After', 'ETag'] }));
  }
  if (DATABASE_URL === undefined) site.use(keepDiskReserve(DATA_DIR));
  return site
    .use('/api/*', async (c, next) => {
      await next();
      c.res.headers.set('X-Server-Time', String(context.clock().getTime()));
      if (!c.res.headers.has('Cache-Control')) c.res.headers.set('Cache-Control', 'no-store');
    })
    .route('/api', api)
    .all('/api/*', (c) => c.notFound())
    .route('/', pages)
    .route('/', webApp(WEB_DIR ?? fileURLToPath(new URL('web', import.meta.url))))
    .notFound((c) => failureReply(new Refusal({ code: 'not-found' }), c))
    .onError(failureReply);
}
