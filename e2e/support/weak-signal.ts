import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * What becomes of a request. `stalled` sends the reply's headers and first byte, then goes quiet.
 * `twice` reaches the server two times, and gets the second reply.
 */
export type Fate = 'fine' | 'lost' | 'reply-lost' | 'stalled' | 'twice';

/** A loopback proxy in front of the test server. Set `fate` to spoil requests such as `POST /api/chats`. */
export async function weakSignal(serverUrl: string) {
  const proxy = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const fate = signal.fate(`${method} ${url}`);
    try {
      const body = await buffer(incoming);
      const forward = async (): Promise<[IncomingMessage, Buffer]> => {
        const sent = request(serverUrl + url, { method, headers }).end(body);
        const [reply] = await once(sent, 'response');
        return [reply, await buffer(reply)];
      };
      if (fate === 'lost' || headers.upgrade) return void outgoing.destroy();
      if (fate === 'twice') await forward();
      const [reply, bytes] = await forward();
      if (fate === 'reply-lost') return void outgoing.destroy();
      outgoing.writeHead(reply.statusCode, reply.headers);
      if (fate === 'stalled') outgoing.write(bytes.subarray(0, 1));
      else outgoing.end(bytes);
    } catch {
      outgoing.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const signal = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    fate: (_request: string): Fate => 'fine',
    close: () => proxy.close().closeAllConnections(),
  };
  return signal;
}
