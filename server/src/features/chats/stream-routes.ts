import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import type { WebSocket } from 'ws';
import { refuse } from '@sticker-trade/core/errors/failures';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { transact } from '../../platform/db/transact';
import { opensWebSocket } from '../../platform/http/incoming-request';
import { callerOf, type Env } from '../../platform/http/request';
import { param, route } from '../../platform/http/route';
import { memberOf } from './fragments';
import { chatRow } from './messages';
import type { Admission, Rooms } from './rooms';
import { releaseLeases, takeLease } from './socket-leases';

export function streamRoutes(rooms: Rooms): Hono<Env> {
  return new Hono<Env>().get(
    '/chats/:id/stream',
    route({
      summary: "WebSocket of a chat's `message` and `offer-updated` events",
      access: 'social',
      reply: 'application/json',
    }),
    param(idParamSchema),
    async (c) => {
      const chatId = c.req.valid('param').id;
      if (!opensWebSocket(c.env.incoming)) {
        await memberOf(callerOf(c), chatId);
        refuse({ code: 'invalid', issues: [{ path: '', message: 'Expected a WebSocket' }] });
      }
      const admission = await transact(callerOf(c), async (caller): Promise<Admission> => {
        const leaseId = await takeLease(caller, chatId);
        const { seq } = await chatRow(caller, chatId);
        return { leaseId, chatId, seq, userId: caller.userId, signInId: caller.signInId };
      });
      if (c.req.raw.signal.aborted) await releaseLeases(c.var.context, [admission.leaseId]);
      return upgradeWebSocket(c, {
        onOpen: (_event, socket) => rooms.join(admission, socket.raw as WebSocket),
      });
    },
  );
}
