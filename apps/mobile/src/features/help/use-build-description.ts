import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';

/** `Traffic Guide 1.1.0 (Android 15, samsung SM-S911B)` */
export function useBuildDescription(): string {
  const { t } = useTranslation('onboarding');
  const { application, diagnostics } = useRuntime().platform;
  return `${t('appName')} ${application.version} (${diagnostics.getSystemName()})`;
}
