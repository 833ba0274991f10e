import { CARD_COLORS } from '@guide/core/cards';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useWalletCards } from '../hooks/use-wallet-cards';
import { CardForm } from './card-form';

const COLORS = Object.values(CARD_COLORS);

export function AddCardScreen() {
  const { t } = useTranslation('wallet');
  const { wallet } = useRuntime();
  // Consecutive cards start with different colours, which tells them apart in the grid.
  const color = COLORS[useWalletCards().length % COLORS.length] ?? CARD_COLORS.green;
  return (
    <CardForm
      title={t('form.addTitle')}
      initialValues={{
        name: '',
        barcodeFormat: 'code128',
        barcodeValue: '',
        color,
        note: '',
        isFavorite: false,
      }}
      onSave={wallet.addCard}
    />
  );
}
