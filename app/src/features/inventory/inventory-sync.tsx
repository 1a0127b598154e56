import { useEffect } from 'react';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/platform/query-client';
import { useSending } from '@/platform/use-sending';
import { toast } from '@/ui/toast';
import { useInventoryStore } from './use-inventory';

/** Sends queued edits whenever there is a connection, and tells when one did not take. */
export function InventorySync(): null {
  const store = useInventoryStore();
  useSending(store);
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
