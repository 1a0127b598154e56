import { Hono } from 'hono';
import { blockPageSchema, newBlockSchema } from '@sticker-trade/core/blocks/block';
import { cursorQuerySchema } from '@sticker-trade/core/wire/cursor';
import { DONE, doneSchema, idParamSchema } from '@sticker-trade/core/wire/fields';
import { block } from '../../flows/block';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { listBlocks, unblock } from './blocks';

/** Protecting oneself needs no age declaration. */
const access = 'signed-in';

export const blockRoutes = new Hono<Env>()
  .get(
    '/blocks',
    route({ summary: 'List the people I have blocked', access, reply: blockPageSchema }),
    query(cursorQuerySchema),
    async (c) => c.json(await listBlocks(callerOf(c), c.req.valid('query').cursor)),
  )
  .post(
    '/blocks',
    route({ summary: 'Block someone', access, reply: doneSchema }),
    body(newBlockSchema),
    async (c) => {
      await write(c, (caller) => block(caller, c.req.valid('json').userId));
      return c.json(DONE);
    },
  )
  .delete(
    '/blocks/:id',
    route({ summary: 'Unblock someone', access, reply: doneSchema }),
    param(idParamSchema),
    async (c) => {
      await write(c, (caller) => unblock(caller, c.req.valid('param').id));
      return c.json(DONE);
    },
  );

export type BlockRoutes = typeof blockRoutes;
