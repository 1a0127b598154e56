import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

export interface Loopback {
  url: string;
  close(): Promise<void>;
}

/** Serves a stand-in for an outside service on a free port of this machine. */
export async function serveOnLoopback(app: Hono): Promise<Loopback> {
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      if ('closeAllConnections' in server) server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
