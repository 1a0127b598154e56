import { SECOND } from '@sticker-trade/core/limits/durations';
import { useEffect } from 'react';
import { useForeground, useOnline } from './online';
import { watchOtherWindows } from './other-windows';

/** Long enough for a run of taps to share a request. */
const GATHER_MS = 400;
const LONGEST_RETRY_MS = 15 * SECOND;

/** Work that is saved on the device until the server has it. */
export interface SavedQueue {
  readonly state: { subscribe: (onChange: () => void) => () => void };
  /** How its keys in the account's storage begin. */
  readonly prefix: string;
  hasWork(): boolean;
  /** Takes up what is saved, which another browser tab may have changed. */
  reload(): Promise<void>;
  /** Rejects when some of the work needs another try. */
  flush(): Promise<void>;
}

/** Empties the queue whenever there is a connection, trying less often while that fails. */
export function useSending(queue: SavedQueue): void {
  const online = useOnline();
  const foreground = useForeground();
  // Coming to the front, or leaving it, is a reason to try again at once.
  useEffect(() => (online ? keepSending(queue) : undefined), [queue, online, foreground]);
  useEffect(
    () => watchOtherWindows(queue.prefix, () => void queue.reload().catch(console.warn)),
    [queue],
  );
}

function keepSending(queue: SavedQueue): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = GATHER_MS;
  let busy = false;
  let stopped = false;

  const send = async (): Promise<void> => {
    busy = true;
    delay = await queue.flush().then(
      () => GATHER_MS,
      () => Math.min(2 * delay, LONGEST_RETRY_MS),
    );
    busy = false;
    plan();
  };
  const plan = (): void => {
    if (stopped || busy || !queue.hasWork()) return;
    busy = true;
    timer = setTimeout(() => void send(), delay);
  };

  const unsubscribe = queue.state.subscribe(plan);
  // With no timer, because Android stops them as soon as the app leaves the front.
  if (queue.hasWork()) void send();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
