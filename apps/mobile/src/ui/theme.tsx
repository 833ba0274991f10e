import { createContext, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F5F1',
  border: '#D3DCD5',
  /** The outline of an input, which needs a contrast of 3. */
  outline: '#7F8F86',
  text: '#14211A',
  textMuted: '#52625A',
  primary: '#14603C',
  onPrimary: '#FFFFFF',
  primarySurface: '#E1F0E6',
  danger: '#C0201E',
  onDanger: '#FFFFFF',
  dangerSurface: '#FDECEA',
  warning: '#6B4700',
  warningSurface: '#FFF3CF',
  scrim: 'rgba(8, 14, 11, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0F1613',
  surface: '#19231E',
  border: '#2E3C35',
  outline: '#64766C',
  text: '#EAF1EC',
  textMuted: '#A0B1A7',
  primary: '#6FD19C',
  onPrimary: '#06210F',
  primarySurface: '#153224',
  danger: '#FF8A80',
  onDanger: '#2B0504',
  dangerSurface: '#3A1714',
  warning: '#FFD770',
  warningSurface: '#352A0C',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 6, sheet: 12 } as const;
export const TOUCH_TARGET = { regular: 48, drive: 72 } as const;

/** Only for what floats over a map. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(8, 14, 11, 0.24)' } as const;
export const PRESSED_STYLE = { opacity: 0.7 } as const;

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
