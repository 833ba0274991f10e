import type { CardProgram } from '@guide/core/club';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, selectTextColor, SPACING, Text } from '../../ui';
import { CardProgramLogo } from '../places';

export function ProgramCard({ program }: { program: CardProgram }) {
  const { t } = useTranslation('club');
  const color = selectTextColor(program.color);
  return (
    <>
      <View style={[styles.card, { backgroundColor: program.color }]}>
        <View style={styles.header}>
          <CardProgramLogo program={program} />
          <Text role="heading" aria-level={2} variant="title" style={[styles.name, { color }]}>
            {program.name}
          </Text>
        </View>
        {program.description ? (
          <Text weight="medium" style={{ color }}>
            {program.description}
          </Text>
        ) : null}
      </View>
      <Text color="textMuted">{t('introduction')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 160,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
