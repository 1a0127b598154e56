import type { Section, Sticker } from '@sticker-trade/core/catalogs/catalog';
import { sparesOf, statusOf } from '@sticker-trade/core/inventory/copies';
import { teamByCode } from '@sticker-trade/core/catalogs/teams';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { album as english } from '@/i18n/en/album';
import { currentLanguage } from '@/i18n/i18n';

export interface CatalogNames {
  catalogName: (catalog: { name: string }) => string;
  sectionName: (section: Section) => string;
  /** The player, or else the team. Empty when the catalog knows neither. */
  stickerName: (sticker: Pick<Sticker, 'playerName' | 'team' | 'sectionCode'>) => string;
  /** What a screen reader says: the code, the player and, given the copies, the state. */
  stickerLabel: (sticker: Sticker, copies?: number, reserved?: boolean) => string;
}

type StarterName = keyof typeof english.starterNames;
const STARTER_NAMES = new Map(
  Object.entries(english.starterNames).map(([key, name]) => [name as string, key as StarterName]),
);

/** The starters' names in the person's language. A name that the operator wrote stays as written. */
export function useCatalogNames(): CatalogNames {
  const { t } = useTranslation('album');
  return useMemo(() => {
    const translate = (name: string, code = ''): string => {
      const team = teamByCode(code);
      if (team && (name === team.names.en || name === code)) return team.names[currentLanguage()];
      const starter = STARTER_NAMES.get(name);
      return starter ? t(`starterNames.${starter}`) : name;
    };
    return {
      catalogName: ({ name }) => translate(name),
      sectionName: ({ code, name }) => translate(name || code, code) || t('otherStickers'),
      stickerName: ({ playerName, team, sectionCode }) =>
        playerName || translate(team, sectionCode),
      stickerLabel: ({ number, playerName }, copies, reserved) => {
        const state =
          copies !== undefined && t(`state.${statusOf(copies)}`, { count: sparesOf(copies) });
        return [number, playerName, state, reserved && t('reserved')].filter(Boolean).join(', ');
      },
    };
  }, [t]);
}

/** As much of a player's name as fits on a tile. */
export function captionOf({ playerName }: Sticker): string | undefined {
  return playerName.split(' ').at(-1) || undefined;
}
