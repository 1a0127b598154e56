import type { ReactElement } from 'react';
import { InventorySync } from '@/features/inventory/inventory-sync';

/** What runs on every screen while someone with a profile is signed in. It restarts per account. */
export function Background(): ReactElement {
  return (
    <>
      {/* Inventory */}
      <InventorySync />

      {/* Chats */}

      {/* Alerts */}
    </>
  );
}
