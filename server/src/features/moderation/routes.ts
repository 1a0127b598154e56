import { Hono } from 'hono';
import { filedReportSchema, newReportSchema } from '@sticker-trade/core/moderation/report';
import { report } from '../../flows/report';
import type { Env } from '../../platform/http/request';
import { body, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';

export const reportRoutes = new Hono<Env>().post(
  '/reports',
  route({
    summary: 'Report a collector, chat, message, listing or rating to the operator',
    // As with a block, protecting oneself needs no age declaration.
    access: 'signed-in',
    reply: filedReportSchema,
  }),
  body(newReportSchema),
  async (c) => c.json(await write(c, (caller) => report(caller, c.req.valid('json')))),
);

export type ReportRoutes = typeof reportRoutes;
