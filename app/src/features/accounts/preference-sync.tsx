import { useEffect, useEffectEvent } from 'react';
import { currentLanguage } from '@/i18n/i18n';
import { useOnline } from '@/platform/online';
import { usePreferences } from '@/platform/preferences';
import { saveMe, useMe } from './use-me';

/**
 * Mails and alerts follow the language on screen, and a new device takes the account's theme.
 * Only this device's changes are sent, so two devices that differ do not undo each other in turn.
 */
export function PreferenceSync(): null {
  const me = useMe();
  const online = useOnline();
  const { theme, themeChosenHere } = usePreferences();
  const language = currentLanguage();

  useEffect(() => {
    if (!themeChosenHere && theme !== me.theme) usePreferences.setState({ theme: me.theme });
  }, [themeChosenHere, theme, me.theme]);

  const send = useEffectEvent(() => {
    const change = { language, theme: themeChosenHere ? theme : me.theme };
    // A change that fails to go is sent at the next start or connection.
    if (change.language !== me.language || change.theme !== me.theme)
      saveMe(change).catch(() => undefined);
  });
  useEffect(() => {
    if (online) send();
  }, [online, language, theme]);

  return null;
}
