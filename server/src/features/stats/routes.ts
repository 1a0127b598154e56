import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { statsQuerySchema, statsSchema } from '@sticker-trade/core/stats/stats';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, type Env } from '../../platform/http/request';
import { param, query, route } from '../../platform/http/route';
import { readStats } from './stats';

export const statsRoutes = new Hono<Env>().get(
  '/albums/:id/stats',
  route({ summary: 'Read an album’s statistics (PRO)', access: 'signed-in', reply: statsSchema }),
  compress(),
  param(idParamSchema),
  query(statsQuerySchema),
  async (c) => {
    const { utcOffsetMinutes } = c.req.valid('query');
    return c.json(await readStats(callerOf(c), c.req.valid('param').id, utcOffsetMinutes));
  },
);

export type StatsRoutes = typeof statsRoutes;
