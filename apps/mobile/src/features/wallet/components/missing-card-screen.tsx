import { router } from 'expo-router';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, LoadingState, Screen } from '../../../ui';
import { useWalletService } from '../context';

export function MissingCardScreen() {
  const { t } = useTranslation('wallet');
  const isLoaded = useStore(useWalletService().store, (state) => state.isLoaded);
  return (
    <Screen title={t('card.title')}>
      {isLoaded ? (
        <EmptyState
          icon={WalletCards}
          title={t('card.missing')}
          action={{ label: t('card.showAll'), onPress: () => router.dismissTo('/cards') }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
