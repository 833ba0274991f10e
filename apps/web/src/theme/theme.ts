import { THEME_COLORS, type ColorScheme } from '@guide/design/theme';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
} from '@mantine/core';
import type { MouseEvent } from 'react';

/** The values of the `color` prop, with the tokens of their filled and light variants. */
const TONES = {
  primary: { foreground: 'primary', contrast: 'onPrimary', surface: 'primarySurface' },
  danger: { foreground: 'danger', contrast: 'onDanger', surface: 'dangerSurface' },
  warning: { foreground: 'warning', contrast: 'warningSurface', surface: 'warningSurface' },
  neutral: { foreground: 'textMuted', contrast: 'background', surface: 'surface' },
} as const;

const INPUT_DEFAULTS = { defaultProps: { size: 'md' } };

/** A double click acts as one, also when its first click moves another control under the pointer. */
export const SINGLE_CLICK_PROPS = {
  onClickCapture: (event: MouseEvent) => {
    if (event.detail < 2) return;
    event.preventDefault();
    event.stopPropagation();
  },
};

export const THEME = createTheme({
  fontFamily: '"Fira Sans", system-ui, sans-serif',
  fontWeights: { medium: '500' },
  headings: {
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '2rem' },
      h2: { fontSize: '1.1875rem', lineHeight: '1.5rem' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  radius: { sm: '6px', md: '12px', lg: '20px', xl: '2rem' },
  defaultRadius: 'md',
  respectReducedMotion: true,
  cursorType: 'pointer',
  primaryColor: 'primary',
  colors: Object.fromEntries(
    Object.entries(TONES).map(([name, tone]) => [
      name,
      colorsTuple(THEME_COLORS.light[tone.foreground]),
    ]),
  ),
  variantColorResolver(input) {
    const colors = defaultVariantColorsResolver(input);
    return input.variant === 'filled'
      ? { ...colors, color: `var(--mantine-color-${input.color}-contrast, white)` }
      : colors;
  },
  components: {
    TextInput: INPUT_DEFAULTS,
    Textarea: INPUT_DEFAULTS,
    NativeSelect: INPUT_DEFAULTS,
    Select: INPUT_DEFAULTS,
    NumberInput: INPUT_DEFAULTS,
    Button: {
      defaultProps: { ...INPUT_DEFAULTS.defaultProps, ...SINGLE_CLICK_PROPS, radius: 'xl' },
    },
    Checkbox: { defaultProps: { radius: 'sm' } },
    SegmentedControl: {
      defaultProps: { ...INPUT_DEFAULTS.defaultProps, radius: 'xl' },
      styles: {
        root: { alignItems: 'center' },
        control: { flexBasis: 'auto' },
        label: { whiteSpace: 'normal' },
      },
    },
    Badge: { defaultProps: { radius: 'sm', variant: 'light', tt: 'none', fz: 'xs' } },
    Modal: { defaultProps: { radius: 'lg', centered: true, overlayProps: SINGLE_CLICK_PROPS } },
    Notification: { defaultProps: { withBorder: true, withCloseButton: false } },
  },
});

function createColorVariables(colorScheme: ColorScheme): Record<string, string> {
  const colors = THEME_COLORS[colorScheme];
  const variables: Record<string, string> = {
    body: colors.background,
    text: colors.text,
    dimmed: colors.textMuted,
    placeholder: colors.textMuted,
    anchor: colors.primary,
    error: colors.danger,
    default: colors.background,
    'default-color': colors.text,
    'default-hover': colors.surface,
    'default-border': colors.border,
    // Mantine's components use these shades for hover states, dividers, inputs and popovers.
    ...(colorScheme === 'light'
      ? {
          'gray-0': colors.surface,
          'gray-1': colors.surface,
          'gray-3': colors.border,
          'gray-4': colors.outline,
        }
      : {
          'dark-4': colors.outline,
          'dark-5': colors.border,
          'dark-6': colors.surface,
          'dark-7': colors.background,
          'dark-8': colors.surface,
        }),
  };
  for (const [name, tone] of Object.entries(TONES)) {
    const [foreground, surface] = [colors[tone.foreground], colors[tone.surface]];
    Object.assign(variables, {
      [`${name}-text`]: foreground,
      [`${name}-filled`]: foreground,
      [`${name}-filled-hover`]: `color-mix(in srgb, ${foreground} 85%, ${colors.text})`,
      [`${name}-contrast`]: colors[tone.contrast],
      [`${name}-light`]: surface,
      [`${name}-light-hover`]: `color-mix(in srgb, ${surface} 94%, ${foreground})`,
      [`${name}-light-color`]: foreground,
      [`${name}-outline`]: foreground,
      [`${name}-outline-hover`]: surface,
    });
  }
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [`--mantine-color-${name}`, value]),
  );
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
});
