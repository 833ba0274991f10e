import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { useTheme, type ColorName } from './theme';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
});

/** The maximum font scales. As in the system's text styles, larger variants scale less. */
export const MAX_FONT_SCALES: Record<keyof typeof TEXT_STYLES, number> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  body: 2,
  caption: 2,
};

/**
 * The maximum font scale of text that cannot scroll, and therefore displaces a map or other text.
 */
export const FIXED_TEXT_MAX_FONT_SCALE = 1.3;

/** Lowers the maximum font scale of every descendant `Text`. */
export const MaxFontScaleContext = createContext(Infinity);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
  /** Uses tabular digits, so that numbers align and counters do not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant],
      )}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
