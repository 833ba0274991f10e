import { getProblemCode } from '@guide/core/api';
import { useTranslation } from 'react-i18next';
import { Banner, getErrorMessageKey } from '../../../ui';

export function SignInError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;

  const isRetryable = getProblemCode(error) !== 'invalid-code';
  return (
    <Banner
      tone="danger"
      message={t(getErrorMessageKey(error))}
      action={isRetryable ? { label: t('actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
