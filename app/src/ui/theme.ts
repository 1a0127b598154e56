import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PALETTES, type Colors, type Scheme } from './palette';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 6, card: 10, sheet: 20, round: 999 } as const;
/** The least width and height of anything that can be tapped. */
export const TARGET = 48;
/** The most that text grows where it never scrolls away: at 200% it would leave no room. */
export const PINNED_TEXT_SCALE = 1.3;
export const DISPLAY_FONT = 'SairaCondensed-Bold';
export const PRESSED = { opacity: 0.65 } as const;
export const DISABLED = { opacity: 0.45 } as const;

const WIDE_WINDOW = 840;

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Whether the window has room for the navigation rail and more columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}

/** A hook for styles that follow the theme. Each theme's sheet is built once, not per render. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
