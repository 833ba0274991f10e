import { THEME_COLORS, type ColorName, type ColorScheme } from '@guide/design/theme';
import { createContext, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

export type { ColorName, ColorScheme };

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: THEME_COLORS.light },
  dark: { colorScheme: 'dark', colors: THEME_COLORS.dark },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { label: 6, control: 12, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET = { regular: 48, drive: 72 } as const;

/** Only for controls over a map. The first layer draws an outline where a shadow is invisible. */
export const FLOATING_SHADOW = {
  boxShadow: '0 0 0 1px rgba(160, 177, 167, 0.18), 0 2px 10px rgba(8, 14, 11, 0.2)',
} as const;
export const PRESSED_STYLE = { opacity: 0.7 } as const;

export function getFloatingStyle(colors: Theme['colors']): ViewStyle {
  return { backgroundColor: colors.floating, ...FLOATING_SHADOW };
}

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  success: { foreground: 'primary', background: 'primarySurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  /** Overrides the system setting. */
  colorScheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme ?? systemScheme}>{children}</ColorSchemeContext>;
}

export function useTheme(): Theme {
  return THEMES[useContext(ColorSchemeContext)];
}

/** Returns a hook that selects the styles of the current theme. Both sets are built once. */
export function createThemedStyles<
  const TStyles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (theme: Theme) => TStyles): () => TStyles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
