import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDefined } from '../../../hooks/use-first-defined';
import { useAsyncAction, useToast } from '../../../ui';
import { MissingCardScreen } from '../components/missing-card-screen';
import { useWalletService } from '../context';
import { useWalletCards } from '../hooks/use-wallet-cards';
import type { WalletCard } from '../service/card-table';
import { CardForm } from './card-form';
import { cardFormSchema, type CardFormValues } from './card-form-schema';

export function EditCardScreen({ cardId }: { cardId: string }) {
  const card = useWalletCards().find(({ id }) => id === cardId);
  // The form keeps its input when another device changes or deletes the card.
  const openedCard = useFirstDefined(card);
  return openedCard ? <EditCardForm card={openedCard} isDeleted={!card} /> : <MissingCardScreen />;
}

function EditCardForm({ card, isDeleted }: { card: WalletCard; isDeleted: boolean }) {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const showToast = useToast();
  const undoAction = useAsyncAction(() => wallet.undoDeletion());
  const initialValues: CardFormValues = card;
  // Read now, since a deletion on another device also deletes the photos.
  const [snapshotPromise] = useState(() => wallet.readSnapshot(card));

  async function saveChanges(values: CardFormValues): Promise<void> {
    const changedKeys = cardFormSchema
      .keyof()
      .options.filter((key) => values[key] !== initialValues[key]);
    await wallet.saveCardChanges(
      await snapshotPromise,
      Object.fromEntries(changedKeys.map((key) => [key, values[key]])),
    );
  }

  async function deleteCard(): Promise<void> {
    await wallet.deleteCard(card.id);
    showToast({
      message: t('form.deleted', { name: card.name }),
      action: { label: t('common:actions.undo'), onPress: undoAction.run },
    });
  }

  return (
    <CardForm
      title={t('form.editTitle')}
      initialValues={initialValues}
      onSave={saveChanges}
      onDelete={isDeleted ? undefined : deleteCard}
    />
  );
}
