import type { KeyboardEvent } from 'react';
import { enableScreens } from 'react-native-screens';

// Without this, the tabs behind the chosen one stay in the page, within the keyboard's reach.
enableScreens();

export function describePage(title: string, language: string): void {
  document.title = title;
  document.documentElement.lang = language;
}

/** React Native for Web gives the space bar to buttons alone. */
export const PRESS_ON_SPACE: object = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
