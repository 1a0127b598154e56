import { Hono } from 'hono';
import { compress } from 'hono/compress';
import {
  chatDetailSchema,
  chatPageSchema,
  chatStartSchema,
  inboxSchema,
  readMarkSchema,
  startedChatSchema,
} from '@sticker-trade/core/chats/chat';
import {
  eventPageSchema,
  eventsQuerySchema,
  historyPageSchema,
  historyQuerySchema,
  messageSchema,
  newMessageSchema,
} from '@sticker-trade/core/chats/message';
import { cursorQuerySchema } from '@sticker-trade/core/wire/cursor';
import { DONE, doneSchema, idParamSchema } from '@sticker-trade/core/wire/fields';
import { closeChat } from '../../flows/close-chat';
import { sendMessage } from '../../flows/send-message';
import { startChat } from '../../flows/start-chat';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { listChats, readChat, readInbox } from './chat-views';
import { markRead } from './membership';
import { readEvents, readHistory } from './messages';

const access = 'social';

export const chatRoutes = new Hono<Env>()
  .get(
    '/chats',
    route({ summary: 'List my chats, latest first', access, reply: chatPageSchema }),
    compress(),
    query(cursorQuerySchema),
    async (c) => c.json(await listChats(callerOf(c), c.req.valid('query').cursor)),
  )
  .post(
    '/chats',
    route({
      summary: 'Start, find or reopen the chat with someone',
      access,
      reply: startedChatSchema,
    }),
    body(chatStartSchema),
    async (c) => {
      const chatId = await write(c, (caller) => startChat(caller, c.req.valid('json')));
      return c.json({ id: chatId });
    },
  )
  .get(
    '/inbox',
    route({ summary: 'Count my unread messages and open chats', access, reply: inboxSchema }),
    async (c) => c.json(await readInbox(callerOf(c))),
  )
  .get(
    '/chats/:id',
    route({ summary: 'Read a chat with its live offers', access, reply: chatDetailSchema }),
    compress(),
    param(idParamSchema),
    async (c) => c.json(await readChat(callerOf(c), c.req.valid('param').id)),
  )
  .post(
    '/chats/:id/close',
    route({ summary: 'Close a chat, which frees both slots', access, reply: doneSchema }),
    param(idParamSchema),
    async (c) => {
      await write(c, (caller) => closeChat(caller, c.req.valid('param').id));
      return c.json(DONE);
    },
  )
  .post(
    '/chats/:id/read',
    route({ summary: 'Mark a chat as read up to a point', access, reply: doneSchema }),
    param(idParamSchema),
    body(readMarkSchema),
    async (c) => {
      await write(c, (caller) =>
        markRead(caller, c.req.valid('param').id, c.req.valid('json').seq),
      );
      return c.json(DONE);
    },
  )
  .get(
    '/chats/:id/messages',
    route({ summary: "Read a page of a chat's messages", access, reply: historyPageSchema }),
    compress(),
    param(idParamSchema),
    query(historyQuerySchema),
    async (c) =>
      c.json(await readHistory(callerOf(c), c.req.valid('param').id, c.req.valid('query'))),
  )
  .post(
    '/chats/:id/messages',
    route({ summary: 'Send text or a photo', access, reply: messageSchema }),
    param(idParamSchema),
    body(newMessageSchema),
    async (c) =>
      c.json(
        await write(c, (caller) =>
          sendMessage(caller, c.req.valid('param').id, c.req.valid('json')),
        ),
      ),
  )
  .get(
    '/chats/:id/events',
    route({ summary: "Poll a chat's events by sequence", access, reply: eventPageSchema }),
    compress(),
    param(idParamSchema),
    query(eventsQuerySchema),
    async (c) =>
      c.json(await readEvents(callerOf(c), c.req.valid('param').id, c.req.valid('query').after)),
  );

export type ChatRoutes = typeof chatRoutes;
