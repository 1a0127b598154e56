import { Hono } from 'hono';
import { tradePlanQuerySchema, tradePlanSchema } from '@sticker-trade/core/planner/wire';
import { callerOf, type Env } from '../../platform/http/request';
import { query, route } from '../../platform/http/route';
import { planTrades } from './planner';

export const plannerRoutes = new Hono<Env>().get(
  '/planner',
  route({
    summary: 'The swaps that together bring the most new stickers',
    access: 'social',
    reply: tradePlanSchema,
  }),
  query(tradePlanQuerySchema),
  async (c) => c.json(await planTrades(callerOf(c), c.req.valid('query'))),
);

export type PlannerRoutes = typeof plannerRoutes;
