import { Hono } from 'hono';
import {
  collectorDetailSchema,
  matchPageSchema,
  matchQuerySchema,
} from '@sticker-trade/core/matches/wire';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, type Env } from '../../platform/http/request';
import { param, query, route } from '../../platform/http/route';
import { readCollector } from './collector';
import { listMatches } from './matches';

export const matchRoutes = new Hono<Env>()
  .get(
    '/matches',
    route({ summary: 'Collectors nearby to swap with', access: 'social', reply: matchPageSchema }),
    query(matchQuerySchema),
    async (c) => c.json(await listMatches(callerOf(c), c.req.valid('query'))),
  )
  .get(
    '/collectors/:id',
    route({
      summary: 'A collector, with what each side can give the other',
      access: 'social',
      reply: collectorDetailSchema,
    }),
    param(idParamSchema),
    async (c) => c.json(await readCollector(callerOf(c), c.req.valid('param').id)),
  );

export type MatchRoutes = typeof matchRoutes;
