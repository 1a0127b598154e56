import { TEAMS } from '@sticker-trade/core/catalogs/teams';
import Color from 'color';
import { PALETTES, type Colors } from './palette';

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
const WASH = 0.1;

export const PLAIN_KIT: Kit = { fill: tile, trim: '#6FD99A', ink: white };
export const FOIL_KIT: Kit = { fill: gold, trim: '#B98A0B', ink: onGold };

/** For what has no colours of its own: people, the covers of albums, and other albums' sections. */
export const HOUSE_KITS = {
  green: PLAIN_KIT,
  crimson: { fill: '#B0224B', trim: '#F9B4C6', ink: white },
  navy: { fill: '#1B3A86', trim: '#8FC1FF', ink: white },
  teal: { fill: '#0B6B78', trim: '#8FE0DA', ink: white },
  violet: { fill: '#63358F', trim: '#D5B8F5', ink: white },
} satisfies Record<string, Kit>;

/** The same name always gives the same kit. */
export function houseKit(name: string): Kit {
  const kits = Object.values(HOUSE_KITS);
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return kits[sum % kits.length] ?? PLAIN_KIT;
}

function kitOf([main, second]: readonly [string, string]): Kit {
  const onWhite = (fill: string): number => Color(fill).contrast(Color(white));
  const [shirt, trim] = onWhite(main) < YELLOW ? [second, main] : [main, second];
  if (onWhite(shirt) < PALE) return { fill: shirt, trim, ink: dark };
  let fill = shirt;
  while (onWhite(fill) < READABLE) fill = Color(fill).darken(0.04).hex();
  return { fill, trim, ink: white };
}

const TEAM_KITS = new Map(TEAMS.map(({ code, colours }) => [code, kitOf(colours)]));

export function sectionKit(code: string): Kit {
  return TEAM_KITS.get(code) ?? houseKit(code);
}

/** The paper of a section's page, washed with its kit. */
export function pageColor(code: string, { card }: Colors): string {
  return Color(card)
    .mix(Color(sectionKit(code).fill), WASH)
    .hex();
}
