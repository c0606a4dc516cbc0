import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {THEMES, type Theme, type ThemeName} from './themes';

export const ThemeContext = createContext<Theme>(THEMES.paper);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a style sheet in the current theme. Each sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const sheets: Partial<Record<ThemeName, T>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.name] ??= StyleSheet.create(describe(theme)));
  };
}
