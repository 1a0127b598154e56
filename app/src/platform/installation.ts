import { create } from 'zustand';

/** What the browser offers just now. A phone's store does both by itself. */
export interface Installation {
  /** Adds the web app to the home screen. */
  install?: () => void;
  /** Restarts into a version that has been downloaded. */
  update?: () => void;
}

export const useInstallation = create<Installation>(() => ({}));

/** Starts afresh after a crash. */
export function restart(renderAgain: () => Promise<void>): void {
  void renderAgain();
}
