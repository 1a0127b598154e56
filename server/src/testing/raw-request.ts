import { request, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

export interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface RawReply {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

export const UPGRADE = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': '13',
  'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
};

/** Sends a test server the very path and headers given, which `fetch` would tidy or refuse. */
export function sendRaw(origin: string, { body, ...head }: RawRequest): Promise<RawReply> {
  return new Promise((resolve, reject) => {
    const length = body === undefined ? {} : { 'Content-Length': Buffer.byteLength(body) };
    request(origin, { ...head, headers: { ...length, ...head.headers } }, (reply) => {
      const { statusCode: status = 0, headers } = reply;
      text(reply).then((content) => resolve({ status, headers, text: content }), reject);
    })
      .on('upgrade', ({ headers }, socket) => {
        socket.destroy();
        resolve({ status: 101, headers, text: '' });
      })
      .on('error', reject)
      .end(body);
  });
}
