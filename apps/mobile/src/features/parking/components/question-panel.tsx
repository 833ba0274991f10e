import type { UserSessionEvent } from '@guide/core/parking';
import { View } from 'react-native';
import { Button, createThemedStyles, RADIUS, SPACING, Text, useAsyncAction } from '../../../ui';
import { useParkingService } from '../context';

export interface Answer {
  label: string;
  event: UserSessionEvent;
}

interface QuestionPanelProps {
  title: string;
  message: string;
  answers: Answer[];
}

/** Prompts for a result that the app cannot observe. No option is styled as the default. */
export function QuestionPanel({ title, message, answers }: QuestionPanelProps) {
  const styles = useStyles();
  const updateAction = useAsyncAction(useParkingService().updateSession);
  return (
    <View role="group" aria-label={title} aria-live="polite" style={styles.panel}>
      <Text role="heading" aria-level={2} weight="bold" color="warning">
        {title}
      </Text>
      <Text color="warning" style={styles.message}>
        {message}
      </Text>
      <View style={styles.answers}>
        {answers.map(({ label, event }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => updateAction.run(event)}
            style={styles.answer}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningSurface,
  },
  message: { fontSize: 14, lineHeight: 20 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  answer: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
