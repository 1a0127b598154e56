import type { NewMessage } from '@sticker-trade/core/chats/message';
import type { StoreApi } from 'zustand';
import { reportFailure } from '@/features/accounts/report-failure';
import { failureMessage } from '@/i18n/failure-message';
import { json, NetworkFailure, refusalOf } from '@/platform/api';
import { newId } from '@/platform/ids';
import { savedStates } from '@/platform/saved-state';
import { useSession } from '@/platform/session';
import { chatsApi, refreshChats } from './chats-api';
import { applyEvents } from './use-timeline';

export interface Unsent {
  clientId: string;
  body: string;
  /** Set once a try has failed. One that only lacked a connection goes again by itself. */
  failure?: { reason: string; offline: boolean };
}

interface OutboxState {
  draft: string;
  unsent: readonly Unsent[];
}

/** What a person has typed in one chat and the server does not have yet. It survives a restart. */
export type Outbox = StoreApi<OutboxState>;

const outboxes = savedStates<OutboxState>('outbox/', { draft: '', unsent: [] });
const sending = new WeakSet<Outbox>();

export function useOutbox(chatId: string): Outbox {
  return outboxes(useSession(), chatId);
}

/** The server takes a `clientId` once, so a message may be sent any number of times. */
export async function deliverMessage(id: string, content: NewMessage): Promise<void> {
  const message = await json(
    chatsApi.chats[':id'].messages.$post({ param: { id }, json: content }),
  );
  applyEvents(id, [{ type: 'message', seq: message.seq, message }]);
}

function edit(outbox: Outbox, change: (item: Unsent) => Unsent | []): void {
  outbox.setState(({ unsent }) => ({ unsent: unsent.flatMap(change) }));
}

export function queueDraft(outbox: Outbox): void {
  const { draft, unsent } = outbox.getState();
  outbox.setState({ draft: '', unsent: [...unsent, { clientId: newId(), body: draft.trim() }] });
}

export function forget(outbox: Outbox, clientId: string): void {
  edit(outbox, (item) => (item.clientId === clientId ? [] : item));
}

export function retry(outbox: Outbox, which: (item: Unsent) => boolean): void {
  if (!outbox.getState().unsent.some(which)) return;
  edit(outbox, (item) => (which(item) ? { ...item, failure: undefined } : item));
}

export function backToDraft(outbox: Outbox, { clientId, body }: Unsent): void {
  outbox.setState(({ draft }) => ({ draft: [body, draft].filter(Boolean).join('\n') }));
  forget(outbox, clientId);
}

/** Sends what waits, one at a time and in order. */
export async function drain(outbox: Outbox, chatId: string): Promise<void> {
  const next = outbox.getState().unsent.find(({ failure }) => !failure);
  if (!next || sending.has(outbox)) return;
  const { clientId, body } = next;
  sending.add(outbox);
  try {
    await deliverMessage(chatId, { clientId, body });
    forget(outbox, clientId);
  } catch (error) {
    const failure = { reason: failureMessage(error), offline: error instanceof NetworkFailure };
    const waits = (item: Unsent): boolean =>
      item.clientId === clientId || (failure.offline && !item.failure);
    edit(outbox, (item) => (waits(item) ? { ...item, failure } : item));
    if (refusalOf(error, 'plan-limit')) reportFailure(error);
    if (!failure.offline) void refreshChats();
  } finally {
    sending.delete(outbox);
  }
  return drain(outbox, chatId);
}
