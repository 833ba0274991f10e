import type { CardProgram } from '@guide/core/club';
import { StyleSheet, View } from 'react-native';
import { RADIUS, selectTextColor, SPACING, Text } from '../../ui';
import { CardProgramLogo } from '../places';

export function ProgramCard({ program }: { program: CardProgram }) {
  const color = selectTextColor(program.color);
  return (
    <View style={[styles.card, { backgroundColor: program.color }]}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" style={[styles.name, { color }]}>
          {program.name}
        </Text>
        <CardProgramLogo program={program} />
      </View>
      {program.description ? (
        <Text weight="medium" style={{ color }}>
          {program.description}
        </Text>
      ) : null}
    </View>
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
