import {
  formatPlate,
  isStandardPlate,
  isStandardPlatePrefix,
  MAX_PLATE_INPUT_LENGTH,
  parsePlate,
} from '@guide/core/parking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField, Section, SwitchRow } from '../../../ui';

export interface PlateInput {
  text: string;
  isSpecial: boolean;
}

export function createPlateInput(plate: string | undefined): PlateInput {
  if (plate === undefined) return { text: '', isSpecial: false };
  return { text: formatPlate(plate), isSpecial: !isStandardPlate(plate) };
}

interface PlateFieldsProps {
  value: PlateInput;
  onChange: (value: PlateInput) => void;
  /** Shown for a plate whose format is valid. */
  error?: string;
}

export function PlateFields({ value, onChange, error }: PlateFieldsProps) {
  const { t } = useTranslation('parking');
  const [isFocused, setIsFocused] = useState(false);
  const isUnfinished = isFocused ? isStandardPlatePrefix(value.text) : value.text === '';
  const isInvalid = !isUnfinished && parsePlate(value.text, value) === null;
  const formatError = t(value.isSpecial ? 'plate.invalidSpecial' : 'plate.invalid');
  return (
    <>
      <Section>
        <CodeField
          label={t('plate.label')}
          placeholder={value.isSpecial ? undefined : t('plate.placeholder')}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_PLATE_INPUT_LENGTH}
          hint={value.isSpecial ? t('plate.specialWarning') : undefined}
          error={isInvalid ? formatError : error}
        />
      </Section>
      <SwitchRow
        title={t('plate.special')}
        subtitle={t('plate.specialHint')}
        value={value.isSpecial}
        onChange={(isSpecial) => onChange({ ...value, isSpecial })}
      />
    </>
  );
}
