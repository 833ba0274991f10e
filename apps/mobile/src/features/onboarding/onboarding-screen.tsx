import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AlertStep } from './steps/alert-step';
import { ParkingStep } from './steps/parking-step';
import { WelcomeStep } from './steps/welcome-step';
import { STEP_NAMES, type StepName } from './steps/step-layout';

export function OnboardingScreen() {
  const [stepName, setStepName] = useState<StepName>('welcome');
  const previousStepName = STEP_NAMES[STEP_NAMES.indexOf(stepName) - 1];

  useEffect(() => {
    if (!previousStepName || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepName(previousStepName);
      return true;
    });
    return () => subscription.remove();
  }, [previousStepName]);

  if (stepName === 'welcome') return <WelcomeStep onContinue={() => setStepName('alerts')} />;
  if (stepName === 'alerts') return <AlertStep onContinue={() => setStepName('parking')} />;
  return <ParkingStep />;
}
