import {
  barcodeFormatSchema,
  findBarcodeIssue,
  FIXED_DIGIT_COUNTS,
  type Barcode,
  type BarcodeFormat,
} from '@guide/core/cards';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Chip, ListRow, Section, SPACING, TextField } from '../../../ui';
import { getFormatName } from '../barcode/format-names';

interface BarcodeFieldsProps {
  barcode: Barcode;
  isSubmitted: boolean;
  onValueChange: (value: string) => void;
  onFormatChange: (format: BarcodeFormat) => void;
}

export function BarcodeFields({
  barcode,
  isSubmitted,
  onValueChange,
  onFormatChange,
}: BarcodeFieldsProps) {
  const { t } = useTranslation('wallet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const digitCount = FIXED_DIGIT_COUNTS[barcode.barcodeFormat];
  const issue = findBarcodeIssue(barcode);
  // These issues are normal while the number is being typed.
  const isIncomplete = issue === 'empty' || issue === 'digitCount' || issue === 'oddDigitCount';

  return (
    <>
      <Section>
        <TextField
          label={t('form.number')}
          value={barcode.barcodeValue}
          onChangeText={onValueChange}
          hint={t('form.numberHint')}
          error={
            issue && (isSubmitted || !isIncomplete)
              ? t(`barcodeIssues.${issue}`, { digitCount })
              : undefined
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
      <ListRow
        icon={ScanBarcode}
        title={t('form.format')}
        subtitle={getFormatName(t, barcode.barcodeFormat)}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('form.format')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={t('form.format')} style={styles.formats}>
          {barcodeFormatSchema.options.map((format) => (
            <Chip
              key={format}
              role="radio"
              label={getFormatName(t, format)}
              isSelected={format === barcode.barcodeFormat}
              onPress={() => {
                onFormatChange(format);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  formats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
