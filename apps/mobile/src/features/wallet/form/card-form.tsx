import { suggestBarcodeFormat, type Barcode } from '@guide/core/cards';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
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
  useOpenSettingsAction,
} from '../../../ui';
import { CardFace } from '../components/card-face';
import { getWalletErrorMessage } from '../error-message';
import { useCardPhoto } from '../hooks/use-card-photo';
import { BarcodeFields } from './barcode-fields';
import { cardFormSchema, type CardFormValues } from './card-form-schema';
import { ColorField } from './color-field';
import { PhotoField } from './photo-field';
import { ScanScreen } from './scan-screen';

const USER_CHANGE = { shouldDirty: true };

interface CardFormProps {
  title: string;
  /** Without a `barcodeValue`, the form starts with the camera. */
  initialValues: CardFormValues;
  onSave: (values: CardFormValues) => Promise<unknown>;
  onDelete?: () => Promise<void>;
}

export function CardForm({ title, initialValues, onSave, onDelete }: CardFormProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const isNewCard = initialValues.barcodeValue === '';
  const [scanner, setScanner] = useState<{ isOpen: boolean; failure?: ScannerFailure }>({
    isOpen: isNewCard,
  });
  const [isFormatKnown, setIsFormatKnown] = useState(!isNewCard);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: initialValues,
  });
  const values = watch();
  const storedPhotoBase64 = useCardPhoto(values.photoId);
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

  function replaceBarcode({ barcodeFormat, barcodeValue }: Barcode): void {
    // `printedNumber` and `barcodeEncoding` apply only to the previous `barcodeValue`.
    setValue('printedNumber', undefined);
    setValue('barcodeEncoding', undefined);
    setValue('barcodeFormat', barcodeFormat, USER_CHANGE);
    setValue('barcodeValue', barcodeValue, USER_CHANGE);
  }

  if (scanner.isOpen) {
    return (
      <ScanScreen
        onScan={(barcode) => {
          replaceBarcode(barcode);
          setIsFormatKnown(true);
          setScanner({ isOpen: false });
        }}
        onManualEntry={(failure) => setScanner({ isOpen: false, failure })}
      />
    );
  }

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
        <Button
          label={t('common:actions.save')}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <CardFace card={{ ...values, name: values.name || t('form.preview') }} size="preview" />
      <Section>
        {scanner.failure && <ScannerFailureBanner failure={scanner.failure} />}
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          hint={t('form.nameHint')}
        />
      </Section>
      <BarcodeFields
        barcode={values}
        isSubmitted={formState.isSubmitted}
        onValueChange={(barcodeValue) =>
          replaceBarcode({
            barcodeValue,
            barcodeFormat: isFormatKnown
              ? values.barcodeFormat
              : suggestBarcodeFormat(barcodeValue),
          })
        }
        onFormatChange={(format) => {
          setValue('barcodeFormat', format, USER_CHANGE);
          setIsFormatKnown(true);
        }}
      />
      <ColorField
        value={values.color}
        onChange={(color) => setValue('color', color, USER_CHANGE)}
      />
      <PhotoField
        photoBase64={values.photoBase64 ?? storedPhotoBase64}
        onChange={(photoBase64) => {
          setValue('photoId', undefined, USER_CHANGE);
          setValue('photoBase64', photoBase64, USER_CHANGE);
        }}
      />
      <Section>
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
