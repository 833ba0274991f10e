import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useUser } from '../../../hooks/use-user';
import { Banner, Section, useAsyncAction } from '../../../ui';
import { useWalletService } from '../context';

/** Shows the synchronization and backup problems that need the user's decision. */
export function WalletNotices() {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const conflictingCardCount = useStore(
    wallet.store,
    ({ conflicts }) => new Set(conflicts.map(({ cardId }) => cardId)).size,
  );
  const hasConflicts = conflictingCardCount > 0;
  const rejectedUpload = useStore(wallet.uploads, ({ entries }) =>
    entries.find((entry) => entry.rejectionCode),
  );
  const rejectedCard = useStore(
    wallet.store,
    ({ cards }) => rejectedUpload && cards.find(({ id }) => id === rejectedUpload.id),
  );
  const retryAction = useAsyncAction(wallet.retryRejectedUploads);
  const count = useStore(wallet.backupStore, (state) => state.omittedPhotoCount);
  // iOS backs up `user.db` itself, without a quota.
  const isBackupIncomplete = useUser() === null && count > 0 && Platform.OS !== 'ios';

  if (!hasConflicts && !rejectedUpload && !isBackupIncomplete) return null;
  return (
    <Section>
      {hasConflicts && (
        <Banner
          tone="warning"
          message={t('conflicts.notice', { count: conflictingCardCount })}
          action={{ label: t('conflicts.review'), onPress: () => router.push('/wallet/conflicts') }}
        />
      )}
      {isBackupIncomplete && (
        <Banner
          tone="warning"
          message={t('grid.omittedPhotos', { count })}
          action={{ label: t('common:actions.signIn'), onPress: () => router.push('/sign-in') }}
        />
      )}
      {rejectedUpload && (
        <Banner
          tone="danger"
          {...(rejectedUpload.rejectionCode === 'wallet-full'
            ? { message: t('common:problems.wallet-full') }
            : { title: rejectedCard?.name, message: t('errors.uploadRejected') })}
          action={{ label: t('common:actions.retry'), onPress: retryAction.run }}
        />
      )}
    </Section>
  );
}
