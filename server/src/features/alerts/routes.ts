import { Hono } from 'hono';
import {
  alertPageSchema,
  alertQuerySchema,
  alertsReadSchema,
  holdersQuerySchema,
  holdersSchema,
} from '@sticker-trade/core/alerts/alert';
import { pushDeviceSchema, pushKeySchema } from '@sticker-trade/core/alerts/push-device';
import { doneSchema, idParamSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { forgetDevice, webPushAccount } from './devices';
import { holdersOf } from './holders';
import { listAlerts, markAlertsRead } from './inbox';
import { notifier } from './notifier';

export const alertRoutes = new Hono<Env>()
  .get(
    '/alerts',
    route({ summary: 'My alerts, newest first', access: 'social', reply: alertPageSchema }),
    query(alertQuerySchema),
    async (c) => c.json(await listAlerts(callerOf(c), c.req.valid('query').before)),
  )
  .post(
    '/alerts/read',
    route({ summary: 'Mark my alerts read, up to one', access: 'social', reply: doneSchema }),
    body(alertsReadSchema),
    async (c) =>
      c.json(await write(c, (caller) => markAlertsRead(caller, c.req.valid('json').upTo))),
  )
  .get(
    '/stickers/:id/holders',
    route({
      summary: 'Who nearby has a spare of a sticker',
      access: 'social',
      reply: holdersSchema,
    }),
    param(idParamSchema),
    query(holdersQuerySchema),
    async (c) =>
      c.json(await holdersOf(callerOf(c), c.req.valid('param').id, c.req.valid('query').offset)),
  )
  .get(
    '/push/key',
    route({ summary: 'The public key for Web Push', access: 'signed-in', reply: pushKeySchema }),
    async (c) => c.json({ publicKey: (await webPushAccount(c.var.context)).vapid.publicKey }),
  )
  .put(
    '/push/device',
    route({
      summary: 'Push to this device until this sign-in ends',
      access: 'signed-in',
      reply: doneSchema,
    }),
    body(pushDeviceSchema),
    async (c) => c.json(await write(c, (caller) => notifier.register(caller, c.req.valid('json')))),
  )
  .delete(
    '/push/device',
    route({ summary: 'Stop pushing to this device', access: 'signed-in', reply: doneSchema }),
    async (c) => c.json(await write(c, forgetDevice)),
  );

export type AlertRoutes = typeof alertRoutes;
