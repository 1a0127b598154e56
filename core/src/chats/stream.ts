import { SECOND } from '../limits/durations';
import type { ChatEvent } from './message';

/** Under the 60 seconds after which common proxies drop a quiet connection. */
export const HEARTBEAT_MS = 25 * SECOND;

/** A browser never sees pings, so its sockets also get this frame, to notice a dead connection. */
interface Heartbeat {
  type: 'heartbeat';
}

/** The chat was closed or reopened, which takes no place in its sequence. */
interface ChatUpdated {
  type: 'chat-updated';
}

export type StreamFrame = ChatEvent | ChatUpdated | Heartbeat;
