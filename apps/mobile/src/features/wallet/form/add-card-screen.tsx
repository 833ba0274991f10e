import { selectDefaultCardColor } from '@guide/core/cards';
import { useTranslation } from 'react-i18next';
import { useWalletService } from '../context';
import { useWalletCards } from '../hooks/use-wallet-cards';
import { CardForm } from './card-form';

export function AddCardScreen() {
  const { t } = useTranslation('wallet');
  const wallet = useWalletService();
  const color = selectDefaultCardColor(useWalletCards().length);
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
