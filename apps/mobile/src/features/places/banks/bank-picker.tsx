import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListRow, useAsyncAction } from '../../../ui';
import { useSearchService } from '../context';
import { BANK_IDS, BANKS, type BankId } from './banks';
import { useOwnBank } from './use-own-bank';

export function BankPicker() {
  const { t } = useTranslation('places');
  const { setBank } = useSearchService();
  const ownBankId = useOwnBank('atm');
  const [isOpen, setIsOpen] = useState(false);
  const { run: selectBank } = useAsyncAction(async (bankId: BankId | null) => {
    await setBank(bankId);
    setIsOpen(false);
  });
  return (
    <>
      <ListRow
        icon={Landmark}
        title={ownBankId ? t('bank.current', { bank: BANKS[ownBankId].name }) : t('bank.choose')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t('bank.choose')} onClose={() => setIsOpen(false)}>
        {BANK_IDS.map((bankId) => (
          <ListRow key={bankId} title={BANKS[bankId].name} onPress={() => selectBank(bankId)} />
        ))}
        <ListRow title={t('bank.other')} onPress={() => selectBank(null)} />
      </BottomSheet>
    </>
  );
}
