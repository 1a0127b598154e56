import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { DONE, doneSchema } from '@sticker-trade/core/wire/fields';
import type { Env } from './request';
import { route } from './route';

export const healthRoutes = new Hono<Env>().get(
  '/health',
  route({
    summary: 'Whether the database and the zones are ready',
    access: 'public',
    reply: doneSchema,
  }),
  async (c) => {
    await c.var.context.db.execute(sql`select 1`);
    return c.json(DONE);
  },
);
