import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  createThemedStyles,
  FIXED_TEXT_MAX_FONT_SCALE,
  FormScrollView,
  MaxFontScaleContext,
  RADIUS,
  Section,
  SPACING,
  Text,
} from '../../../ui';
import { useOnboardingService } from '../context';

export const STEP_NAMES = ['welcome', 'alerts', 'parking'] as const;
export type StepName = (typeof STEP_NAMES)[number];

interface StepLayoutProps {
  stepName: StepName;
  illustration: ReactNode;
  mainAction: ReactNode;
  /** Full-bleed, as in `Screen`. */
  children: ReactNode;
}

export function StepLayout({ stepName, illustration, mainAction, children }: StepLayoutProps) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { completeOnboarding } = useOnboardingService();
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
          <Text variant="heading" color="primary" style={styles.appName}>
            {t('appName')}
          </Text>
          <Button variant="text" label={t('skip')} onPress={() => void completeOnboarding()} />
        </MaxFontScaleContext>
      </View>
      <FormScrollView>
        {illustration}
        <View style={styles.content}>
          <Section style={styles.introduction}>
            <Text role="heading" variant="title">
              {t(`${stepName}.title`)}
            </Text>
            <Text color="textMuted">{t(`${stepName}.message`)}</Text>
          </Section>
          {children}
        </View>
      </FormScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        <View
          accessible
          role="img"
          aria-label={t('progress', { stepNumber, stepCount: STEP_NAMES.length })}
          style={styles.progress}
        >
          {STEP_NAMES.map((name) => (
            <View key={name} style={[styles.dot, name === stepName && styles.currentDot]} />
          ))}
        </View>
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>{mainAction}</MaxFontScaleContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    // Covers the scroll view's transparent border, so that the illustration continues the header.
    marginBottom: -1,
    backgroundColor: colors.primarySurface,
  },
  appName: { flex: 1 },
  content: { flexGrow: 0.4, justifyContent: 'center' },
  introduction: { gap: SPACING.sm, paddingTop: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  progress: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, padding: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
