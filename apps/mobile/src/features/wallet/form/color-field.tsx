import { CARD_COLORS } from '@guide/core/cards';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  Field,
  PRESSED_STYLE,
  RADIUS,
  Section,
  selectTextColor,
  SPACING,
  TOUCH_TARGET,
  useHaptics,
} from '../../../ui';

const COLOR_NAMES = Object.keys(CARD_COLORS) as (keyof typeof CARD_COLORS)[];

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const { playFeedback } = useHaptics();
  return (
    <Section>
      <Field label={t('form.color')}>
        <View role="radiogroup" aria-label={t('form.color')} style={styles.swatches}>
          {COLOR_NAMES.map((colorName) => {
            const color = CARD_COLORS[colorName];
            return (
              <Pressable
                key={colorName}
                role="radio"
                aria-label={t(`colors.${colorName}`)}
                aria-checked={color === value}
                onPress={() => {
                  playFeedback('selection');
                  onChange(color);
                }}
                style={({ pressed }) => [
                  styles.swatch,
                  { backgroundColor: color },
                  pressed && PRESSED_STYLE,
                ]}
              >
                {color === value && <Check aria-hidden color={selectTextColor(color)} />}
              </Pressable>
            );
          })}
        </View>
      </Field>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    // Five columns.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET.regular,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
