import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { Section } from '../../../ui';
import { SoundTest } from '../../drive';
import { NavigatorIllustration } from '../illustrations/navigator-illustration';
import { ContinueButton } from './continue-button';
import { StepLayout } from './step-layout';

export function AlertStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation('onboarding');
  const { notifications } = useRuntime().platform;
  return (
    <StepLayout
      stepName="alerts"
      illustration={<NavigatorIllustration />}
      mainAction={
        <ContinueButton
          hint={t('alerts.hint')}
          requestPermission={() => notifications.requestPermission()}
          onContinue={onContinue}
        />
      }
    >
      <Section>
        <SoundTest />
      </Section>
    </StepLayout>
  );
}
