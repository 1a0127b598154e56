import type { ReactElement } from 'react';
import { ChatSync } from '@/features/chats/chat-sync';
import { AlertWatcher } from '@/features/alerts/alert-watcher';
import { InventorySync } from '@/features/inventory/inventory-sync';
import { PreferenceSync } from '@/features/accounts/preference-sync';

/** What runs on every screen while someone with a profile is signed in. It restarts per account. */
export function Background(): ReactElement {
  return (
    <>
      <PreferenceSync />

      {/* Inventory */}
      <InventorySync />

      {/* Chats */}
      <ChatSync />

      {/* Alerts */}
      <AlertWatcher />
    </>
  );
}
