import { Hono } from 'hono';
import {
  newRatingSchema,
  ratingPageSchema,
  ratingSchema,
} from '@sticker-trade/core/ratings/rating';
import { cursorQuerySchema } from '@sticker-trade/core/wire/cursor';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { rateTrade } from '../../flows/rate-trade';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { listRatings } from './ratings';

const access = 'social';

export const ratingRoutes = new Hono<Env>()
  .post(
    '/offers/:id/rating',
    route({ summary: 'Rate my partner in a completed trade', access, reply: ratingSchema }),
    param(idParamSchema),
    body(newRatingSchema),
    async (c) =>
      c.json(
        await write(c, (caller) => rateTrade(caller, c.req.valid('param').id, c.req.valid('json'))),
      ),
  )
  .get(
    '/collectors/:id/ratings',
    route({ summary: "List a collector's ratings, newest first", access, reply: ratingPageSchema }),
    param(idParamSchema),
    query(cursorQuerySchema),
    async (c) =>
      c.json(await listRatings(callerOf(c), c.req.valid('param').id, c.req.valid('query').cursor)),
  );

export type RatingRoutes = typeof ratingRoutes;
