export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F4F2',
  /** The background of a control over a map. In the dark theme it is lighter than the map. */
  floating: '#FFFFFF',
  /** The background of a pressed control. */
  pressed: '#E0E6E2',
  border: '#E0E6E2',
  /** The outline of an input, which needs a contrast of 3. */
  outline: '#7F8F86',
  text: '#14211A',
  textMuted: '#52625A',
  primary: '#007048',
  onPrimary: '#FFFFFF',
  primarySurface: '#DFF4E8',
  /** Marks reporting, and nothing else. */
  accent: '#FFC53D',
  onAccent: '#2B1D00',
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
  surface: '#1C2722',
  floating: '#28362F',
  pressed: '#37473E',
  border: '#2E3C35',
  outline: '#64766C',
  text: '#EAF1EC',
  textMuted: '#A0B1A7',
  primary: '#5CDB9D',
  onPrimary: '#06210F',
  primarySurface: '#153224',
  accent: '#FFC53D',
  onAccent: '#2B1D00',
  danger: '#FF8A80',
  onDanger: '#2B0504',
  dangerSurface: '#3A1714',
  warning: '#FFD770',
  warningSurface: '#352A0C',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

/** The colours of LOOK.md, for the app and the website. */
export const THEME_COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
