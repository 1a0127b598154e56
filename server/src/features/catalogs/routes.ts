import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import * as v from 'valibot';
import {
  catalogSchema,
  catalogSummarySchema,
  type Catalog,
} from '@sticker-trade/core/catalogs/catalog';
import { found } from '@sticker-trade/core/errors/failures';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import type { Env } from '../../platform/http/request';
import { param, route } from '../../platform/http/route';
import { listCatalogs } from './catalogs';
import { catalogOf } from './fragments';

const tags = new WeakMap<Catalog, string>();

/** From the content, so that every process, and a restored database, gives the same tag. */
function tagOf(catalog: Catalog): string {
  const tag =
    tags.get(catalog) ??
    `W/"${createHash('sha256').update(JSON.stringify(catalog)).digest('base64url')}"`;
  tags.set(catalog, tag);
  return tag;
}

export const catalogRoutes = new Hono<Env>()
  .get(
    '/catalogs',
    route({
      summary: 'Every catalog',
      access: 'public',
      reply: v.object({ catalogs: v.array(catalogSummarySchema) }),
    }),
    async (c) => c.json({ catalogs: await listCatalogs(c.var.context) }),
  )
  .get(
    '/catalogs/:id',
    route({
      summary: 'A catalog with its stickers in album order; revalidate it with If-None-Match',
      access: 'public',
      reply: catalogSchema,
    }),
    param(idParamSchema),
    compress(),
    etag(),
    async (c) => {
      const catalog = found(await catalogOf(c.var.context, c.req.valid('param').id));
      return c.json(catalog, 200, { ETag: tagOf(catalog), 'Cache-Control': 'no-cache' });
    },
  );

export type CatalogRoutes = typeof catalogRoutes;
