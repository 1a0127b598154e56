import { routePath } from 'hono/route';
import { stream } from 'hono/streaming';
import { logFault } from '../log';
import type { Call } from './request';

/**
 * Sends a file as it is made. A fault halfway is too late for a status, so it cuts the connection:
 * half a file must not pass for a whole one.
 */
export function download(
  c: Call,
  { name, type }: { name: string; type: string },
  content: ReadableStream<Uint8Array>,
): Response {
  c.header('Content-Type', type);
  c.header('Content-Disposition', `attachment; filename="${name}"`);
  return stream(
    c,
    async (body) => {
      for await (const chunk of content) {
        if (body.aborted) return;
        await body.write(chunk);
      }
    },
    (error) => {
      logFault(c.var.context.log, error, `${c.req.method} ${routePath(c)}`);
      c.env.incoming.socket.destroy();
      return Promise.resolve();
    },
  );
}
