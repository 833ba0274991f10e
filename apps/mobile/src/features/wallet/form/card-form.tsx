import { suggestBarcodeFormat, type CardContent } from '@guide/core/cards';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScannerFailure } from '../../../platform/scanner/barcode-scanner';
import {
  Banner,
  Button,
  FormTextField,
  IconButton,
  Screen,
  Section,
  useAsyncAction,
  useDiscardGuard,
  useHaptics,
  useOpenSettingsAction,
} from '../../../ui';
import { CardFace } from '../components/card-face';
import { getWalletErrorMessage } from '../error-message';
import { CARD_SIDES } from '../service/write-card-edit';
import { BarcodeFields } from './barcode-fields';
import { cardFormSchema, type CardFormValues } from './card-form-schema';
import { ColorField } from './color-field';
import { ExpiryField } from './expiry-field';
import { FileSourceButtons, type ScannedCard } from './file-source-buttons';
import { PhotoField } from './photo-field';
import { ProgramPicker } from './program-picker';
import { ScanScreen } from './scan-screen';

const USER_CHANGE = { shouldDirty: true };

interface CardFormProps {
  title: string;
  /** Without a `barcodeValue`, the form starts with the camera. */
  initialValues: CardFormValues;
  /** The form warns when one of these has the entered number. */
  otherCards?: readonly CardContent[];
  onSave: (values: CardFormValues) => Promise<unknown>;
  onDelete?: () => Promise<void>;
}

export function CardForm({
  title,
  initialValues,
  otherCards = [],
  onSave,
  onDelete,
}: CardFormProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const isNewCard = initialValues.barcodeValue === '';
  const [scanner, setScanner] = useState<{
    isOpen: boolean;
    failure?: ScannerFailure;
    needsPhoto?: boolean;
  }>({
    isOpen: isNewCard,
  });
  const [isFormatKnown, setIsFormatKnown] = useState(!isNewCard);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: initialValues,
  });
  const values = watch();
  // Registering the input lets a failed validation focus it, which scrolls its error into view.
  const { ref: barcodeInputRef } = useController({ control, name: 'barcodeValue' }).field;
  const { playFeedback } = useHaptics();
  const duplicateCard = otherCards.find((card) => card.barcodeValue === values.barcodeValue);
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const saveAction = useAsyncAction(
    handleSubmit(async (validValues) => {
      await onSave(validValues);
      disableDiscardGuard();
      router.back();
    }),
    (error) => getWalletErrorMessage(t, error),
  );
  const deleteAction = useAsyncAction(async () => {
    await onDelete?.();
    disableDiscardGuard();
    router.dismissTo('/cards');
  });

  function applyScan(card: ScannedCard): void {
    // A camera or an image yields neither of these, so scanning the same card again keeps them.
    if (card.name !== undefined || card.barcodeValue !== values.barcodeValue) {
      setValue('printedNumber', card.printedNumber, USER_CHANGE);
      setValue('barcodeEncoding', card.barcodeEncoding, USER_CHANGE);
    }
    setValue('barcodeFormat', card.barcodeFormat, USER_CHANGE);
    setValue('barcodeValue', card.barcodeValue, USER_CHANGE);
    if (card.expiryDate) setValue('expiryDate', card.expiryDate, USER_CHANGE);
    // A pass replaces no text that the user has entered.
    if (card.color && !values.name) setValue('color', card.color, USER_CHANGE);
    for (const key of ['name', 'note'] as const) {
      if (card[key] && !values[key]) setValue(key, card[key], USER_CHANGE);
    }
    playFeedback('success');
    setIsFormatKnown(true);
    setScanner({ isOpen: false, needsPhoto: card.barcodeFormat === 'other' });
  }

  if (scanner.isOpen) {
    return (
      <ScanScreen
        onScan={applyScan}
        onManualEntry={(failure) => setScanner({ isOpen: false, failure })}
      />
    );
  }

  const preview = (
    <CardFace card={{ ...values, name: values.name || t('form.preview') }} size="preview" />
  );
  const photoFields = CARD_SIDES.map(({ side, idKey, base64Key }) => (
    <PhotoField
      key={side}
      label={t(`card.photos.${side}`)}
      photoId={values[idKey]}
      newPhotoBase64={values[base64Key]}
      onChange={(photoBase64) => {
        setValue(idKey, undefined, USER_CHANGE);
        setValue(base64Key, photoBase64, USER_CHANGE);
      }}
    />
  ));

  return (
    <Screen
      title={title}
      headerActions={
        <IconButton
          icon={ScanLine}
          label={t('scan.title')}
          onPress={() => setScanner({ isOpen: true })}
        />
      }
      footer={
        <>
          {duplicateCard && (
            <Banner tone="warning" message={t('form.duplicate', { name: duplicateCard.name })} />
          )}
          <Button
            label={t('common:actions.save')}
            isLoading={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </>
      }
    >
      {scanner.needsPhoto ? (
        <>
          <Section>
            <Banner tone="warning" {...t('scan.needsPhoto', { returnObjects: true })} />
          </Section>
          {photoFields}
        </>
      ) : (
        !scanner.failure && preview
      )}
      {scanner.failure && (
        <Section>
          <ScannerFailureBanner failure={scanner.failure} />
          <FileSourceButtons onScan={applyScan} />
        </Section>
      )}
      <ProgramPicker
        onSelect={({ name, color }) => {
          setValue('name', name, { ...USER_CHANGE, shouldValidate: true });
          setValue('color', color, USER_CHANGE);
        }}
      />
      <Section>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          hint={t('form.nameHint')}
        />
      </Section>
      <BarcodeFields
        barcode={values}
        inputRef={barcodeInputRef}
        isSubmitted={formState.isSubmitted}
        onValueChange={(value) => {
          setValue('barcodeValue', value, USER_CHANGE);
          if (!isFormatKnown) setValue('barcodeFormat', suggestBarcodeFormat(value), USER_CHANGE);
        }}
        onFormatChange={(format) => {
          setValue('barcodeFormat', format, USER_CHANGE);
          setIsFormatKnown(true);
        }}
      />
      {values.printedNumber !== undefined && (
        <Section>
          <FormTextField
            control={control}
            name="printedNumber"
            label={t('form.printedNumber')}
            hint={t('form.printedNumberHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Section>
      )}
      {/* Above the failure's banner, it would push the inputs off a small screen. */}
      {scanner.failure && preview}
      <ColorField
        value={values.color}
        onChange={(color) => setValue('color', color, USER_CHANGE)}
      />
      {!scanner.needsPhoto && photoFields}
      <Section>
        <ExpiryField
          expiryDate={values.expiryDate}
          onChange={(expiryDate) => setValue('expiryDate', expiryDate, USER_CHANGE)}
        />
        <FormTextField control={control} name="note" label={t('form.note')} multiline />
        {onDelete && (
          <Button
            variant="dangerText"
            label={t('form.delete')}
            isLoading={deleteAction.isRunning}
            onPress={deleteAction.run}
          />
        )}
      </Section>
    </Screen>
  );
}

function ScannerFailureBanner({ failure }: { failure: ScannerFailure }) {
  const { t } = useTranslation('wallet');
  const openSettingsAction = useOpenSettingsAction();
  return (
    <Banner
      tone="warning"
      message={t(`scan.${failure}`)}
      action={failure === 'denied' ? openSettingsAction : undefined}
    />
  );
}
