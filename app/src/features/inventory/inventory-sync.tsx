import { SECOND } from '@sticker-trade/core/limits/durations';
import { useEffect } from 'react';
import { i18n } from '@/i18n/i18n';
import { useForeground, useOnline } from '@/platform/online';
import { watchOtherWindows } from '@/platform/other-windows';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';
import { unsyncedIn, type InventoryStore } from './inventory-store';
import { SAVED_PREFIX } from './saved-replicas';
import { useInventoryStore } from './use-inventory';

/** Long enough for a run of taps to share a request. */
const GATHER_MS = 400;
const LONGEST_RETRY_MS = 30 * SECOND;

/** Sends queued edits whenever there is a connection, and tells when one did not take. */
export function InventorySync(): null {
  const store = useInventoryStore();
  const online = useOnline();
  const foreground = useForeground();

  // Coming to the front, or leaving it, is a reason to try again at once.
  useEffect(() => (online ? keepSending(store) : undefined), [store, online, foreground]);
  useEffect(
    () => watchOtherWindows(SAVED_PREFIX, () => void store.reload().catch(console.warn)),
    [store],
  );
  useEffect(
    () =>
      store.state.subscribe(({ setbacks }, earlier) => {
        const count = setbacks.length - earlier.setbacks.length;
        if (count <= 0) return;
        toast(i18n.t('album:setbacks.toast', { count }));
        // The plan, the albums or the catalog may have changed without this device knowing.
        void queryClient.invalidateQueries();
      }),
    [store],
  );
  return null;
}

function keepSending(store: InventoryStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = GATHER_MS;
  let stopped = false;

  const send = async (): Promise<void> => {
    delay = await store.flush().then(
      () => GATHER_MS,
      () => Math.min(2 * delay, LONGEST_RETRY_MS),
    );
    timer = undefined;
    plan();
  };
  const plan = (): void => {
    if (stopped || timer !== undefined || unsyncedIn(store.state.getState()) === 0) return;
    timer = setTimeout(() => void send(), delay);
  };

  const unsubscribe = store.state.subscribe(plan);
  plan();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
