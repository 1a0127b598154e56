import { useEffect } from 'react';

/** Stands in for expo-router, so that a screen renders alone. The browser tests cover navigation. */
export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn(),
  back: jest.fn(),
  canGoBack: () => true,
};

export const route = { params: {} };
export const navigation = { addListener: () => () => undefined, setOptions: jest.fn() };

export const useRouter = () => router;
export const useLocalSearchParams = () => route.params;
export const usePathname = () => '/';
export const useIsFocused = () => true;
export const useFocusEffect = (effect) => useEffect(effect, [effect]);
export const useNavigation = () => navigation;

export function Redirect({ href }) {
  useEffect(() => void router.replace(href), [href]);
  return null;
}

export const ThemeProvider = ({ children }) => children;
export const DefaultTheme = { colors: {} };
export const DarkTheme = { colors: {} };
