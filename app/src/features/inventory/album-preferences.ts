import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/platform/storage';

export const TAP_MODES = ['cycle', 'add', 'edit'] as const;
export type TapMode = (typeof TAP_MODES)[number];

interface AlbumPreferences {
  /** The album last opened. Another account's id matches none, and is passed over. */
  albumId: string | null;
  tapMode: TapMode;
  locked: boolean;
}

export const useAlbumPreferences = create(
  persist<AlbumPreferences>(() => ({ albumId: null, tapMode: 'cycle', locked: false }), {
    name: 'album-preferences',
    storage: createJSONStorage(() => deviceStorage),
  }),
);
