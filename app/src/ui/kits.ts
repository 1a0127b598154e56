import { teamByCode } from '@sticker-trade/core/catalogs/teams';
import Color from 'color';
import { PALETTES } from './palette';

/** How a sticker is printed. Print is the same in both themes. */
export interface Kit {
  fill: string;
  /** The stripe along its foot. */
  trim: string;
  /** Reads on `fill`. */
  ink: string;
}

const { tile, gold, onGold, ink: dark, white } = PALETTES.light;
const READABLE = 4.5;
/** With less contrast than this against white, a shirt would pass for a foil. */
const YELLOW = 1.8;
/** Below this, a shirt takes dark numbers: darkening it for white ones would change its colour. */
const PALE = 3.2;

export const PLAIN_KIT: Kit = { fill: tile, trim: '#6FD99A', ink: white };
export const FOIL_KIT: Kit = { fill: gold, trim: '#B98A0B', ink: onGold };

/** For what has no colours of its own: people, and the covers of albums. */
const HOUSE_KITS: readonly Kit[] = [
  PLAIN_KIT,
  { fill: '#B0224B', trim: '#F9B4C6', ink: white },
  { fill: '#1B3A86', trim: '#8FC1FF', ink: white },
  { fill: '#0B6B78', trim: '#8FE0DA', ink: white },
  { fill: '#63358F', trim: '#D5B8F5', ink: white },
];

export function houseKit(place: number): Kit {
  return HOUSE_KITS[place % HOUSE_KITS.length] ?? PLAIN_KIT;
}

function kitOf([main, second]: readonly [string, string]): Kit {
  const onWhite = (fill: string): number => Color(fill).contrast(Color(white));
  const [shirt, trim] = onWhite(main) < YELLOW ? [second, main] : [main, second];
  if (onWhite(shirt) < PALE) return { fill: shirt, trim, ink: dark };
  let fill = shirt;
  while (onWhite(fill) < READABLE) fill = Color(fill).darken(0.04).hex();
  return { fill, trim, ink: white };
}

const teamKits = new Map<string, Kit>();

/** The team's colours, or the pitch's for a code that is no team's. */
export function teamKit(code: string): Kit {
  const team = teamByCode(code);
  if (!team) return PLAIN_KIT;
  const kit = teamKits.get(code) ?? kitOf(team.colours);
  teamKits.set(code, kit);
  return kit;
}
