import { useTranslation } from 'react-i18next';
import { Banner, getErrorMessageKey } from '../../../ui';

export function SignInError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={t(getErrorMessageKey(error))}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
