import { Hono } from 'hono';
import { mediaSchema, uploadTargetSchema, type Media } from '@sticker-trade/core/photos/photo';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, type Env } from '../../platform/http/request';
import { param, query, route } from '../../platform/http/route';
import { writeAfter } from '../../platform/http/write';
import { readPhoto } from './access';
import { uploadPhoto } from './upload';

export const photoRoutes = new Hono<Env>()
  .post(
    '/media',
    route({ summary: 'Upload a photo', access: 'social', reply: mediaSchema, image: true }),
    query(uploadTargetSchema),
    async (c) => {
      const bytes = Buffer.from(await c.req.arrayBuffer());
      return c.json(
        await writeAfter<Media>(c, (caller, commit) =>
          uploadPhoto(caller, commit, c.req.valid('query'), bytes),
        ),
      );
    },
  )
  .get(
    '/media/:id',
    route({ summary: 'Read a photo', access: 'signed-in', reply: 'image/jpeg' }),
    param(idParamSchema),
    async (c) =>
      c.body(new Uint8Array(await readPhoto(callerOf(c), c.req.valid('param').id)), 200, {
        'Content-Type': 'image/jpeg',
        // A photo never changes. Only the sign-in that fetched it can use the cached copy.
        'Cache-Control': 'private, max-age=2592000, immutable',
        Vary: 'Authorization',
      }),
  );
