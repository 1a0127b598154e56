import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { albumListSchema, albumSchema, newAlbumSchema } from '@sticker-trade/core/inventory/albums';
import {
  inventorySchema,
  pullQuerySchema,
  syncReplySchema,
  syncRequestSchema,
} from '@sticker-trade/core/inventory/wire';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { applyEdits } from '../../flows/apply-edits';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { activateAlbum, keepAlbum, listAlbums, putAlbumAside } from './albums';
import { pullInventory } from './items';

const access = 'signed-in';

export const inventoryRoutes = new Hono<Env>()
  .get('/albums', route({ summary: 'List my albums', access, reply: albumListSchema }), async (c) =>
    c.json({ albums: await listAlbums(callerOf(c)) }),
  )
  .post(
    '/albums',
    route({ summary: 'Start an album, or bring one back', access, reply: albumSchema }),
    body(newAlbumSchema),
    async (c) => c.json(await write(c, (caller) => activateAlbum(caller, c.req.valid('json')))),
  )
  .post(
    '/albums/:id/put-aside',
    route({ summary: 'Put an album aside, keeping all of it', access, reply: albumSchema }),
    param(idParamSchema),
    async (c) => c.json(await write(c, (caller) => putAlbumAside(caller, c.req.valid('param').id))),
  )
  .post(
    '/albums/:id/keep',
    route({ summary: 'Choose the album that stays writable', access, reply: albumSchema }),
    param(idParamSchema),
    async (c) => c.json(await write(c, (caller) => keepAlbum(caller, c.req.valid('param').id))),
  )
  .get(
    '/albums/:id/inventory',
    route({ summary: 'Read an album, or what changed in it', access, reply: inventorySchema }),
    compress(),
    param(idParamSchema),
    query(pullQuerySchema),
    async (c) =>
      c.json(await pullInventory(callerOf(c), c.req.valid('param').id, c.req.valid('query').since)),
  )
  .post(
    '/albums/:id/inventory',
    route({ summary: 'Send edits, and read what changed', access, reply: syncReplySchema }),
    compress(),
    param(idParamSchema),
    body(syncRequestSchema),
    async (c) =>
      c.json(
        await write(c, (caller) =>
          applyEdits(caller, c.req.valid('param').id, c.req.valid('json')),
        ),
      ),
  );

export type InventoryRoutes = typeof inventoryRoutes;
