import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ChipGroup, ListRow, Section, Text, useAsyncAction } from '../../../ui';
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
        <Section>
          <Text color="textMuted">{t('bank.hint')}</Text>
          <ChipGroup
            label={t('bank.choose')}
            options={[
              ...BANK_IDS.map((value) => ({ value, label: BANKS[value].name })),
              { value: null, label: t('bank.any') },
            ]}
            value={ownBankId}
            onChange={selectBank}
          />
        </Section>
      </BottomSheet>
    </>
  );
}
