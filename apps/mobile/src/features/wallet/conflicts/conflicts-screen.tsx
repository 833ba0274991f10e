import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen, Section, Text, useAsyncAction, useToast } from '../../../ui';
import { useWalletService } from '../context';
import { getWalletErrorMessage } from '../error-message';
import { useWalletCards } from '../hooks/use-wallet-cards';
import { listUnresolvedFields, type CardConflict } from '../service/conflict-table';
import { VersionCard } from './version-card';

export function CardConflictsScreen() {
  const { t } = useTranslation('wallet');
  const conflicts = useStore(useWalletService().store, (state) => state.conflicts);
  return (
    <Screen title={t('conflicts.title')}>
      {conflicts.map((conflict) => (
        <ConflictSection key={conflict.id} conflict={conflict} />
      ))}
      {conflicts.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('conflicts.empty')}
          action={{ label: t('card.showAll'), onPress: () => router.dismissTo('/cards') }}
        />
      )}
    </Screen>
  );
}

function ConflictSection({ conflict }: { conflict: CardConflict }) {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const currentCard = useWalletCards().find(({ id }) => id === conflict.cardId);
  const resolveAction = useAsyncAction(wallet.resolveConflict, (error) =>
    getWalletErrorMessage(t, error),
  );
  const showToast = useToast();
  const undoAction = useAsyncAction(wallet.undoDiscard);
  const discardAction = useAsyncAction(async () => {
    await wallet.resolveConflict(conflict.id, 'discard');
    showToast({
      message: t('conflicts.discarded', { name: conflict.content.name }),
      action: { label: t('common:actions.undo'), onPress: undoAction.run },
    });
  });
  const restoreEdit = () => resolveAction.run(conflict.id, 'restore');
  // The number identifies a deleted card.
  const fields = currentCard ? listUnresolvedFields(conflict, currentCard) : (['barcode'] as const);
  return (
    <Section title={conflict.content.name}>
      <Text color="textMuted">{t(currentCard ? 'conflicts.edited' : 'conflicts.deleted')}</Text>
      <VersionCard
        title={t('conflicts.ownVersion')}
        card={conflict.content}
        fields={fields}
        onKeep={restoreEdit}
      />
      {currentCard ? (
        <>
          <VersionCard
            title={t('conflicts.currentVersion')}
            card={currentCard}
            fields={fields}
            onKeep={discardAction.run}
          />
          <Button
            variant="text"
            label={t('conflicts.duplicate')}
            onPress={() => resolveAction.run(conflict.id, 'duplicate')}
          />
        </>
      ) : (
        <Button
          variant="dangerText"
          label={t('conflicts.keepDeleted')}
          onPress={discardAction.run}
        />
      )}
    </Section>
  );
}
