import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Section, useAsyncAction } from '../../../ui';
import { useWalletService } from '../context';

/** Shows the synchronization problems that need the user's decision. */
export function WalletNotices() {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const hasConflicts = useStore(wallet.store, ({ conflicts }) => conflicts.length > 0);
  const rejectionCode = useStore(
    wallet.uploads,
    ({ entries }) => entries.find((entry) => entry.rejectionCode)?.rejectionCode,
  );
  const retryAction = useAsyncAction(wallet.retryRejectedUploads);

  if (!hasConflicts && !rejectionCode) return null;
  return (
    <Section>
      {hasConflicts && (
        <Banner
          tone="warning"
          message={t('conflicts.notice')}
          action={{ label: t('conflicts.review'), onPress: () => router.push('/wallet/conflicts') }}
        />
      )}
      {rejectionCode ? (
        <Banner
          tone="danger"
          message={t(
            rejectionCode === 'wallet-full'
              ? 'common:problems.wallet-full'
              : 'errors.uploadRejected',
          )}
          action={{ label: t('common:actions.retry'), onPress: retryAction.run }}
        />
      ) : null}
    </Section>
  );
}
