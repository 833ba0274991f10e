import { useTranslation } from 'react-i18next';
import { Button, Text, useAsyncAction } from '../../../ui';

interface ContinueButtonProps {
  /** Says why the system's prompt follows. */
  hint: string;
  requestPermission: () => Promise<unknown>;
  /** Runs after the prompt, whatever its result. */
  onContinue: () => void;
}

/** App Review rejects a button before a system prompt if it says "Allow". */
export function ContinueButton({ hint, requestPermission, onContinue }: ContinueButtonProps) {
  const { t } = useTranslation('onboarding');
  const continueAction = useAsyncAction(() => requestPermission().finally(onContinue));
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {hint}
      </Text>
      <Button
        label={t('continue')}
        isLoading={continueAction.isRunning}
        onPress={continueAction.run}
      />
    </>
  );
}
