import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../sync/request-errors';
import { Banner, getErrorMessageKey } from '../../../ui';

export function SignInError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  if (!error) return null;

  const problemCode = getProblemCode(error);
  if (problemCode === 'invalid-code')
    return <Banner tone="danger" message={t('signIn.wrongCode')} />;
  return (
    <Banner
      tone="danger"
      message={
        problemCode === 'mail-unavailable'
          ? t('signIn.mailUnavailable')
          : t(`common:${getErrorMessageKey(error)}`)
      }
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
