import CloudOff from 'lucide-react-native/icons/cloud-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Icon, Section, SPACING, Text } from '../../../ui';
import { CameraIllustration } from '../illustrations/camera-illustration';
import { ContinueButton } from './continue-button';
import { StepLayout } from './step-layout';

const BENEFITS = [
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'offline', icon: CloudOff },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation('onboarding');
  const { location } = useRuntime();
  return (
    <StepLayout
      stepName="welcome"
      illustration={<CameraIllustration />}
      mainAction={
        <ContinueButton
          hint={t('welcome.hint')}
          requestPermission={() => location.requestPermission()}
          onContinue={onContinue}
        />
      }
    >
      <Section>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon icon={icon} color="primary" />
            <Text weight="medium" style={styles.label}>
              {t(`welcome.${name}`)}
            </Text>
          </View>
        ))}
      </Section>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
