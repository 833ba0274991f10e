import { ThemeProvider as RouterThemeProvider, type Theme as RouterTheme } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FONT_FAMILIES } from './fonts';
import { useTheme } from './theme';

// Each weight is a font family of its own, so none needs `fontWeight`.
const FONTS: RouterTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

/** Applies the current theme to headers, tab bars and screen backgrounds. */
export function NavigationThemeProvider({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const routerTheme = useMemo<RouterTheme>(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: FONTS,
    }),
    [colors, colorScheme],
  );
  return <RouterThemeProvider value={routerTheme}>{children}</RouterThemeProvider>;
}
