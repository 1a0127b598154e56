import { loadAsync } from 'expo-font';
import { usePreferences } from '@/platform/preferences';
import { restoreServerClock } from '@/platform/server-clock';
import { resumeSession } from '@/platform/session';
import { watchDevice } from '@/platform/watch-device';
import { DISPLAY_FONT } from '@/ui/theme';
import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold';

/** Reads what the first frame needs from the device. A part that fails leaves its default. */
export async function startApp(): Promise<void> {
  watchDevice();
  await Promise.allSettled([
    loadAsync({ [DISPLAY_FONT]: SairaCondensed_700Bold }),
    usePreferences.persist.rehydrate(),
    restoreServerClock(),
    resumeSession(),
  ]);
}
