import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import { WebSocketServer } from 'ws';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { faultCode } from '../log';
import { OperatorError } from '../operator-error';
import { IncomingRequest } from './incoming-request';
import type { Env } from './request';

const GOING_AWAY = 1001;
const GRACE_MS = 8 * SECOND;

export interface Listener {
  port: number;
  /** Takes no more connections, and lets running requests finish. */
  close: () => Promise<void>;
}

export async function listen(site: Hono<Env>, host: string, port: number): Promise<Listener> {
  // Sockets only deliver: a client has nothing long to say.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 4096 });
  const server = createAdaptorServer({
    fetch: site.fetch,
    serverOptions: { IncomingMessage: IncomingRequest },
    websocket: { server: sockets },
  }) as Server;
  // Longer than a proxy keeps an idle connection, so that it never reuses one we just closed.
  server.keepAliveTimeout = 130 * SECOND;
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    const cause = faultCode(error) === 'EADDRINUSE' ? 'it is in use' : error.message;
    throw new OperatorError(
      `Cannot listen on port ${port}: ${cause}. Choose another in the PORT setting.`,
    );
  });

  async function close(): Promise<void> {
    const closed = once(server.close(), 'close');
    for (const socket of sockets.clients) socket.close(GOING_AWAY);
    const idle = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => {
      server.closeAllConnections();
      for (const socket of sockets.clients) socket.terminate();
    }, GRACE_MS);
    await closed;
    clearInterval(idle);
    clearTimeout(deadline);
  }
  return { port: (server.address() as AddressInfo).port, close };
}
