import type { Session } from '@sticker-trade/core/accounts/sign-in';
import type { NewMessage } from '@sticker-trade/core/chats/message';
import { FAILURES, Refusal, type Failure } from '@sticker-trade/core/errors/failures';
import { createStore } from 'zustand';
import { reportFailure } from '@/features/accounts/report-failure';
import { json } from '@/platform/api';
import { newId } from '@/platform/ids';
import { currentSession, perSignIn } from '@/platform/session';
import { accountStorage, type Storage } from '@/platform/storage';
import { takeTurns } from '@/platform/turns';
import type { SavedQueue } from '@/platform/use-sending';
import { chatsApi, refreshChats } from './chats-api';
import { applyEvents } from './use-timeline';

export interface Unsent {
  chatId: string;
  clientId: string;
  body: string;
  /** Messages go in this order, which no change of the clock can upset. */
  place: number;
  /** The server said no, so the message waits for the person. */
  refusal?: Failure;
}

interface OutboxState {
  unsent: readonly Unsent[];
  /** Why the last try left messages waiting. They go again by themselves. */
  delayedBy?: unknown;
}

/** The server takes a `clientId` once, so a message may be sent any number of times. */
export async function deliverMessage(id: string, content: NewMessage): Promise<void> {
  const message = await json(
    chatsApi.chats[':id'].messages.$post({ param: { id }, json: content }),
  );
  applyEvents(id, [{ type: 'message', seq: message.seq, message }]);
}

/** An expired sign-in or a server in trouble says nothing about the message itself. */
function isFinal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const { code } = error.failure;
  return !(code in FAILURES) || (code !== 'unauthenticated' && FAILURES[code].status < 500);
}

/**
 * One account's messages that the server does not have yet. Each is saved under a key of its own,
 * so that it survives a restart and no other tab can overwrite it.
 */
export class Outbox implements SavedQueue {
  readonly state = createStore<OutboxState>(() => ({ unsent: [] }));
  readonly prefix = 'outbox/';

  private readonly session: Session | null;
  private readonly storage: Storage;
  private readonly writing = takeTurns();
  private readonly sending = takeTurns();

  constructor(session: Session | null) {
    this.session = session;
    this.storage = accountStorage(session?.userId ?? '');
    this.reload().catch(console.warn);
  }

  hasWork(): boolean {
    return this.next() !== undefined;
  }

  reload(): Promise<void> {
    return this.change(() => undefined);
  }

  /** Rejects when the device cannot save the message. */
  async add(chatId: string, body: string): Promise<void> {
    await this.change(() => {
      const place = (this.state.getState().unsent.at(-1)?.place ?? 0) + 1;
      return this.save({ chatId, clientId: newId(), body, place });
    });
    this.tryNow();
  }

  async retry(message: Unsent): Promise<void> {
    await this.change(() => this.save({ ...message, refusal: undefined }));
    this.tryNow();
  }

  remove({ clientId }: Unsent): Promise<void> {
    return this.change(() => this.storage.removeItem(this.prefix + clientId));
  }

  /** Sends one at a time. A message that gets no answer holds back those after it. */
  flush(): Promise<void> {
    return this.sending(async () => {
      for (let next = this.next(); next && currentSession() === this.session; next = this.next()) {
        await this.send(next);
      }
    });
  }

  private async send(message: Unsent): Promise<void> {
    const { chatId, clientId, body } = message;
    try {
      await deliverMessage(chatId, { clientId, body });
      this.state.setState({ delayedBy: undefined });
      await this.remove(message);
    } catch (error) {
      this.state.setState({ delayedBy: isFinal(error) ? undefined : error });
      if (!isFinal(error)) throw error;
      await this.change(() => this.save({ ...message, refusal: error.failure }));
      if (error.failure.code === 'plan-limit') reportFailure(error);
      void refreshChats();
    }
  }

  /** A failure shows beside the message. */
  private tryNow(): void {
    this.state.setState({ delayedBy: undefined });
    this.flush().catch(() => undefined);
  }

  private next(): Unsent | undefined {
    return this.state.getState().unsent.find(({ refusal }) => !refusal);
  }

  private save(message: Unsent): Promise<void> {
    return this.storage.setItem(this.prefix + message.clientId, JSON.stringify(message));
  }

  /** What is shown is always what is saved. */
  private change(write: () => Promise<void> | undefined): Promise<void> {
    return this.writing(async () => {
      await write();
      const saved = await this.storage.entries(this.prefix);
      const unsent = saved.map(([, text]) => JSON.parse(text) as Unsent);
      this.state.setState({ unsent: unsent.sort((a, b) => a.place - b.place) });
    });
  }
}

export const useOutbox = perSignIn((session) => new Outbox(session));
