import type { ReactElement } from 'react';

/** What runs on every screen while someone with a profile is signed in. It restarts per account. */
export function Background(): ReactElement {
  return (
    <>
      {/* Inventory */}

      {/* Chats */}

      {/* Alerts */}
    </>
  );
}
