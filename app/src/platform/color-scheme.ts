import type { ThemeChoice } from '@sticker-trade/core/accounts/profile';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, scroll bars) follow the chosen theme. */
export function applyColorScheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
