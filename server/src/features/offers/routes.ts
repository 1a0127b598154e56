import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import {
  chatSparesSchema,
  newOfferSchema,
  offerPageSchema,
  reservationSchema,
  sparesQuerySchema,
  tradeOfferSchema,
  type TradeOffer,
} from '@sticker-trade/core/offers/offer';
import { cursorQuerySchema } from '@sticker-trade/core/wire/cursor';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { completeTrade } from '../../flows/complete-trade';
import { proposeOffer } from '../../flows/propose-offer';
import { acceptOffer, reserveOffer, stepOffer } from '../../flows/step-offer';
import type { Caller } from '../../platform/context';
import { callerOf, type Call, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { memberOf } from '../chats/fragments';
import { listAgreedOffers, readOffer } from './offers';
import { sparesBetween } from './stock';

const access = 'social';
const id = param(idParamSchema);

function offerRoute(summary: string): MiddlewareHandler<Env> {
  return route({ summary, access, reply: tradeOfferSchema });
}

/** Takes a step, and answers with the offer as that step left it. */
function step(
  c: Call,
  offerId: string,
  take: (caller: Caller, offerId: string) => Promise<void>,
): Promise<TradeOffer> {
  return write(c, async (caller) => {
    await take(caller, offerId);
    return readOffer(caller, offerId);
  });
}

export const offerRoutes = new Hono<Env>()
  .get(
    '/chats/:id/spares',
    route({ summary: 'List what we could offer each other', access, reply: chatSparesSchema }),
    compress(),
    id,
    query(sparesQuerySchema),
    async (c) => {
      const caller = callerOf(c);
      const member = await memberOf(caller, c.req.valid('param').id);
      return c.json(await sparesBetween(caller, member, c.req.valid('query').replacesId));
    },
  )
  .post(
    '/chats/:id/offers',
    offerRoute('Propose an offer, which counters the one that waits for my answer'),
    id,
    body(newOfferSchema),
    async (c) =>
      c.json(
        await write(c, (caller) =>
          proposeOffer(caller, c.req.valid('param').id, c.req.valid('json')),
        ),
      ),
  )
  .get(
    '/offers',
    route({ summary: 'List my accepted and reserved offers', access, reply: offerPageSchema }),
    compress(),
    query(cursorQuerySchema),
    async (c) => c.json(await listAgreedOffers(callerOf(c), c.req.valid('query').cursor)),
  )
  .get('/offers/:id', offerRoute('Read an offer'), id, async (c) =>
    c.json(await readOffer(callerOf(c), c.req.valid('param').id)),
  )
  .post('/offers/:id/accept', offerRoute('Accept an offer'), id, async (c) =>
    c.json(await step(c, c.req.valid('param').id, acceptOffer)),
  )
  .post('/offers/:id/decline', offerRoute('Decline an offer'), id, async (c) =>
    c.json(await step(c, c.req.valid('param').id, (...args) => stepOffer(...args, 'decline'))),
  )
  .post(
    '/offers/:id/cancel',
    offerRoute('Withdraw my offer, or cancel an accepted one'),
    id,
    async (c) =>
      c.json(await step(c, c.req.valid('param').id, (...args) => stepOffer(...args, 'cancel'))),
  )
  .post(
    '/offers/:id/reserve',
    offerRoute("Hold an accepted offer's stickers for 24 hours"),
    id,
    body(reservationSchema),
    async (c) => {
      const meetAt = new Date(c.req.valid('json').meetAt);
      return c.json(
        await step(c, c.req.valid('param').id, (...args) => reserveOffer(...args, meetAt)),
      );
    },
  )
  .post('/offers/:id/release', offerRoute('End a reservation early'), id, async (c) =>
    c.json(await step(c, c.req.valid('param').id, (...args) => stepOffer(...args, 'release'))),
  )
  .post('/offers/:id/complete', offerRoute('Mark my side of a trade as complete'), id, async (c) =>
    c.json(await step(c, c.req.valid('param').id, completeTrade)),
  );

export type OfferRoutes = typeof offerRoutes;
