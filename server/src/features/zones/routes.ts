import { Hono } from 'hono';
import { zoneListSchema, zoneQuerySchema } from '@sticker-trade/core/zones/zone';
import type { Env } from '../../platform/http/request';
import { query, route } from '../../platform/http/route';
import { findZones } from './search';

export const zoneRoutes = new Hono<Env>().get(
  '/zones',
  route({
    summary: 'The likeliest zones for a typed place',
    access: 'public',
    reply: zoneListSchema,
  }),
  query(zoneQuerySchema),
  async (c) => c.json({ zones: await findZones(c.var.context, c.req.valid('query').text) }),
);

export type ZoneRoutes = typeof zoneRoutes;
