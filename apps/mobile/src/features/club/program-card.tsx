import type { CardProgram } from '@guide/core/club';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, Text } from '../../ui';
import { CardProgramLogo } from '../places';

export function ProgramCard({ program }: { program: CardProgram }) {
  const { t } = useTranslation('club');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <CardProgramLogo program={program} />
        <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
          {program.name}
        </Text>
      </View>
      {program.description ? <Text>{program.description}</Text> : null}
      <Text variant="caption" color="textMuted">
        {t('introduction')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
}));
