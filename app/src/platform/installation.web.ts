import { Workbox } from 'workbox-window';
import { create } from 'zustand';
import type { Installation } from './installation';

export const useInstallation = create<Installation>(() => ({}));

/** A script that failed to load stays failed until the page is loaded again. */
export function restart(): void {
  location.reload();
}

function watchForUpdates(): void {
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () => {
    useInstallation.setState({ update: () => worker.messageSkipWaiting() });
  });
  // The old version's scripts are gone, so every window restarts. Queued taps are already on disk.
  worker.addEventListener('controlling', () => {
    if (useInstallation.getState().update) restart();
  });
  worker.register().then((registration) => {
    // An installed app can stay open for days without a page load to check on.
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden && navigator.onLine) registration?.update().catch(console.warn);
    });
  }, console.warn);
}

// Browsers offer service workers only over HTTPS and on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) watchForUpdates();

window.addEventListener('beforeinstallprompt', (event) => {
  const offer = event as Event & { prompt: () => Promise<unknown> };
  useInstallation.setState({
    install: () => {
      useInstallation.setState({ install: undefined });
      void offer.prompt();
    },
  });
});
