import { selectDefaultCardColor } from '@guide/core/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../ui';
import { useWalletService } from '../context';
import { useWalletCards } from '../hooks/use-wallet-cards';
import { CardForm } from './card-form';
import type { CardFormValues } from './card-form-schema';

export function AddCardScreen() {
  const { t } = useTranslation('wallet');
  const wallet = useWalletService();
  const showToast = useToast();
  // Read once, since the saved card would be its own duplicate while the screen closes.
  const [otherCards] = useState(useWalletCards());

  async function addCard(values: CardFormValues): Promise<void> {
    await wallet.addCard(values);
    showToast({ message: t('form.added', { name: values.name }) });
  }

  return (
    <CardForm
      title={t('form.addTitle')}
      initialValues={{
        name: '',
        barcodeFormat: 'code128',
        barcodeValue: '',
        color: selectDefaultCardColor(otherCards.length),
        note: '',
        isFavorite: false,
      }}
      otherCards={otherCards}
      onSave={addCard}
    />
  );
}
