import { LOYALTY_PROGRAMS, type LoyaltyProgram } from '@guide/core/cards';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import {
  BottomSheet,
  createThemedStyles,
  ignoreRepeatedTaps,
  ListRow,
  PRESSED_STYLE,
  RADIUS,
  Section,
  selectTextColor,
  SPACING,
  Text,
} from '../../../ui';

export function ProgramPicker({ onSelect }: { onSelect: (program: LoyaltyProgram) => void }) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Store}
        title={t('form.programs')}
        subtitle={t('form.programsHint')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t('form.programs')} onClose={() => setIsOpen(false)}>
        <Section style={styles.tiles}>
          {LOYALTY_PROGRAMS.map((program) => (
            <Pressable
              key={program.name}
              role="button"
              onPress={ignoreRepeatedTaps(() => {
                onSelect(program);
                setIsOpen(false);
              })}
              style={({ pressed }) => [
                styles.tile,
                { backgroundColor: program.color },
                pressed && PRESSED_STYLE,
              ]}
            >
              <Text
                weight="bold"
                maxFontSizeMultiplier={1.2}
                style={{ color: selectTextColor(program.color) }}
              >
                {program.name}
              </Text>
            </Pressable>
          ))}
        </Section>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    // Two columns.
    flexBasis: '45%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
