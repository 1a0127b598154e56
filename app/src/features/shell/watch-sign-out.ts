import { stopNotifications } from '@/platform/notifications';
import { endSession, useSessionStore } from '@/platform/session';
import { watchSessionErased } from '@/platform/session-vault';
import { hideToast } from '@/ui/toast';

/**
 * Leaves nothing of one person in front of the next. A server that never heard the sign-out would
 * go on serving their other tabs, and pushing their messages to this device.
 */
export function watchSignOut(): () => void {
  const stops = [
    watchSessionErased(() => void endSession({ byChoice: true })),
    useSessionStore.subscribe(({ session }, earlier) => {
      if (session || !earlier.session) return;
      hideToast();
      stopNotifications().catch(console.warn);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
