import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query cache when the connection comes and goes, and when the app returns to the front. */
export function watchDevice(): void {
  // Only the link matters: the library would otherwise probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS tells an app nothing of what the connection did while it was in the background.
    if (state === 'active') NetInfo.refresh().catch(console.warn);
  });
}
