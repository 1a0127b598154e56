import { Hono } from 'hono';
import { compress } from 'hono/compress';
import {
  sharedListSchema,
  shareLinkSchema,
  tokenParamSchema,
} from '@sticker-trade/core/lists/share-link';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { scopeOf } from '../../platform/context';
import { callerOf, type Env } from '../../platform/http/request';
import { param, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { createShareLink, readSharedList, readShareLink, revokeShareLink } from './share-links';

export const listRoutes = new Hono<Env>()
  .get(
    '/albums/:id/share-link',
    route({
      summary: "An album's share link, if it has one",
      access: 'signed-in',
      reply: shareLinkSchema,
    }),
    param(idParamSchema),
    async (c) => c.json(await readShareLink(callerOf(c), c.req.valid('param').id)),
  )
  .post(
    '/albums/:id/share-link',
    route({ summary: 'Make a share link for an album', access: 'social', reply: shareLinkSchema }),
    param(idParamSchema),
    async (c) =>
      c.json(await write(c, (caller) => createShareLink(caller, c.req.valid('param').id))),
  )
  .delete(
    '/albums/:id/share-link',
    route({ summary: "Revoke an album's share link", access: 'signed-in', reply: shareLinkSchema }),
    param(idParamSchema),
    async (c) =>
      c.json(await write(c, (caller) => revokeShareLink(caller, c.req.valid('param').id))),
  )
  .get(
    '/shared-lists/:token',
    route({
      summary: 'The name and lists behind a share link',
      access: 'public',
      reply: sharedListSchema,
    }),
    param(tokenParamSchema),
    compress(),
    async (c) => {
      const { token } = c.req.valid('param');
      return c.json(await readSharedList(scopeOf(c.var.context), token, c.var.identity?.userId));
    },
  );

export type ListRoutes = typeof listRoutes;
