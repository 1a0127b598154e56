import type { Language, ThemeChoice } from '@sticker-trade/core/accounts/profile';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './storage';

export interface Preferences {
  theme: ThemeChoice;
  /** Until then, the theme is the account's. */
  themeChosenHere: boolean;
  language: Language | 'system';
}

/** Choices that belong to this device, and hold before anyone signs in. */
export const usePreferences = create(
  persist<Preferences>(() => ({ theme: 'system', themeChosenHere: false, language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);
