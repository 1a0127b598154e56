import { IncomingMessage } from 'node:http';

/**
 * Node stops speaking HTTP on any request that offers an upgrade, and Java and `curl --http2` offer
 * h2c with ordinary ones. This declines every offer but a WebSocket, as the server option
 * `shouldUpgradeCallback` would if Node 20 had it.
 */
export class IncomingRequest extends IncomingMessage {
  declare private offered: boolean;

  get upgrade(): boolean {
    if (!this.offered) return false;
    return this.method === 'CONNECT' || this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(offered: boolean) {
    this.offered = offered;
  }
}

/** The `Upgrade` header alone does not tell: it counts only beside `Connection: Upgrade`. */
export function opensWebSocket(incoming: IncomingMessage): boolean {
  return incoming instanceof IncomingRequest && incoming.upgrade;
}
