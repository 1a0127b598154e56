import type { ThemeChoice } from '@sticker-trade/core/accounts/profile';

export function applyColorScheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
