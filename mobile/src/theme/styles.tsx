import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreference } from '@/platform/preferences';

import { type Colors, COLORS_BY_SCHEME, type SchemeName } from './tokens';

const SchemeContext = createContext<SchemeName>('light');

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [theme] = usePreference('theme');
  return <SchemeContext value={theme === 'system' ? systemScheme : theme}>{children}</SchemeContext>;
}

export function useSchemeName(): SchemeName {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useSchemeName()];
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useThemedStyles() {
    return sheets[useSchemeName()];
  };
}
