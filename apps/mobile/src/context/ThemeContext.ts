import {
  darkColors,
  lightColors,
  type ThemeColors,
} from '@counterfoil/client/theme';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export type ColorName = keyof ThemeColors;
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const DARK_THEME: Theme = {isDark: true, colors: darkColors};
export const LIGHT_THEME: Theme = {isDark: false, colors: lightColors};
export const BACKDROP_COLOR = 'rgba(2, 6, 23, 0.7)';
export const FLOATING_SHADOW = '0 6px 16px rgba(2, 6, 23, 0.3)';

export const TONE_COLORS: Record<Tone, ColorName> = {
  accent: 'accentText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
  neutral: 'secondaryText',
};

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a translucent background. Both themes use the dark theme's brighter hues, because the light theme's turn gray at low opacity. */
export function getTint(colors: ThemeColors, tone: Tone): string {
  const alpha = colors === darkColors ? '1F' : '2E';
  return `${darkColors[TONE_COLORS[tone]]}${alpha}`;
}

/** Returns a hook that selects the style sheet of the current theme. Both sheets are built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
