import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { Env } from './request';

/** These have a hash of their content in their names. */
const IMMUTABLE = /^\/(_expo\/static|assets)\//;

/** The exported web app. Any address that is not a file gets the page, which routes by itself. */
export function webApp(root: string): Hono<Env> {
  const app = new Hono<Env>();
  if (!existsSync(join(root, 'index.html'))) {
    return app.get('*', (c) => c.text('The web app is not built. Run: npm run build', 404));
  }
  const revalidate = etag();
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return app.get(
    '*',
    async (c, next) => {
      const immutable = IMMUTABLE.test(c.req.path);
      await (immutable ? next() : revalidate(c, next));
      const forever = immutable && c.res.ok;
      c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root, precompressed: true }),
    (c, next) => (IMMUTABLE.test(c.req.path) ? next() : page(c, next)),
  );
}
