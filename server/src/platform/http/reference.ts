import type { Hono } from 'hono';
import { openAPIRouteHandler } from 'hono-openapi';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Env } from './request';

/** Adds `/openapi.json`, generated from the routes' own schemas. */
export function withReference(api: Hono<Env>): Hono<Env> {
  return api.get(
    '/openapi.json',
    openAPIRouteHandler(api, {
      documentation: {
        info: {
          title: 'Sticker Trade',
          version: manifest.version,
          description: manifest.description,
        },
        servers: [{ url: '/api' }],
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      },
    }),
  );
}
