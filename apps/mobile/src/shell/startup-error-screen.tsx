import type { Language } from '@guide/core/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView } from 'react-native';
import { system as en } from '../i18n/locales/en/system';
import { system as hu } from '../i18n/locales/hu/system';
import { createThemedStyles, EmptyState, SPACING, Text } from '../ui';

interface StartupErrorScreenProps {
  error: unknown;
  language: Language;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, language, onRetry }: StartupErrorScreenProps) {
  const styles = useStyles();
  // The i18next instance belongs to the runtime, which has failed to start.
  const { title, message, retry } = { en, hu }[language].startupError;
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        title={title}
        message={message}
        action={{ label: retry, onPress: onRetry }}
      />
      <Text selectable variant="caption" color="textMuted" align="center">
        {String(error)}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xxl },
}));
