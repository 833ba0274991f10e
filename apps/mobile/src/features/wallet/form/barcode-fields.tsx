import {
  barcodeFormatSchema,
  findBarcodeIssue,
  FIXED_DIGIT_COUNTS,
  getGs1Data,
  type Barcode,
  type BarcodeFormat,
} from '@guide/core/cards';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  ListRow,
  Section,
  Text,
  TextField,
} from '../../../ui';
import { getFormatName } from '../barcode/format-names';

/** Digits typed or pasted in the groups in which a card prints them. */
const SPACED_DIGITS_PATTERN = /^(?=.*\s)\s*\d[\d\s]*$/;

interface BarcodeFieldsProps {
  barcode: Barcode;
  inputRef: Ref<TextInput>;
  isSubmitted: boolean;
  onValueChange: (value: string) => void;
  onFormatChange: (format: BarcodeFormat) => void;
}

export function BarcodeFields({
  barcode,
  inputRef,
  isSubmitted,
  onValueChange,
  onFormatChange,
}: BarcodeFieldsProps) {
  const { t } = useTranslation('wallet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The input keeps surrounding spaces, so that one can be typed between two words.
  const [typedText, setTypedText] = useState('');
  const digitCount = FIXED_DIGIT_COUNTS[barcode.barcodeFormat];
  const issue = findBarcodeIssue(barcode);
  // These issues are expected while the input is incomplete.
  const isIncomplete = issue === 'empty' || issue === 'digitCount' || issue === 'oddDigitCount';
  const isTyped = typedText.trim() === barcode.barcodeValue;
  const hasSymbol = barcode.barcodeFormat !== 'other';
  // A scanned value can differ from the printed number, and must not be corrected to match it.
  const hintKey = isTyped || !hasSymbol ? 'form.numberHint' : 'form.encodedHint';
  const removeSpacesAction = {
    label: t('form.removeSpaces'),
    onPress: () => onValueChange(barcode.barcodeValue.replace(/\s/g, '')),
  };

  return (
    <>
      <Section>
        <TextField
          ref={inputRef}
          label={t('form.number')}
          value={isTyped ? typedText : barcode.barcodeValue}
          onChangeText={(text) => {
            setTypedText(text);
            onValueChange(text.trim());
          }}
          hint={t(getGs1Data(barcode) ? 'form.gs1Hint' : hintKey)}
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
        {hasSymbol &&
          SPACED_DIGITS_PATTERN.test(barcode.barcodeValue) &&
          (issue ? (
            <Button variant="secondary" {...removeSpacesAction} />
          ) : (
            <Banner tone="warning" message={t('form.hasSpaces')} action={removeSpacesAction} />
          ))}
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
        <Section>
          <Text color="textMuted">{t('form.formatHint')}</Text>
          <ChipGroup
            label={t('form.format')}
            options={barcodeFormatSchema.options.map((value) => ({
              value,
              label: getFormatName(t, value),
            }))}
            value={barcode.barcodeFormat}
            onChange={(format) => {
              onFormatChange(format);
              setIsSheetOpen(false);
            }}
          />
        </Section>
      </BottomSheet>
    </>
  );
}
