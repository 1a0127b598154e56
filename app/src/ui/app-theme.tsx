import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
// Paper's ready-made themes are left out: importing one bundles all its components.
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { applyColorScheme } from '@/platform/color-scheme';
import { usePreferences } from '@/platform/preferences';
import { PALETTES, type Scheme } from './palette';
import { SchemeContext } from './theme';

function themesOf(scheme: Scheme): { paper: ProviderProps['theme']; navigation: Theme } {
  const colors = PALETTES[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const shared = { primary: colors.primary, background: colors.paper };
  return {
    paper: {
      dark: scheme === 'dark',
      colors: {
        ...shared,
        onPrimary: colors.onPrimary,
        primaryContainer: colors.primarySoft,
        onPrimaryContainer: colors.onPrimarySoft,
        secondaryContainer: colors.primarySoft,
        onSecondaryContainer: colors.onPrimarySoft,
        surface: colors.card,
        surfaceVariant: colors.well,
        onSurface: colors.ink,
        onSurfaceVariant: colors.quiet,
        outline: colors.outline,
        outlineVariant: colors.hairline,
        error: colors.error,
      },
    },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        ...shared,
        card: colors.card,
        text: colors.ink,
        border: colors.hairline,
      },
    },
  };
}

const THEMES = { light: themesOf('light'), dark: themesOf('dark') };

export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useEffect(() => applyColorScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].paper), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={THEMES[scheme].paper}>
        <ThemeProvider value={THEMES[scheme].navigation}>
          <StatusBar style="light" />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}
