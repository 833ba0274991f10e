import { useTranslation } from 'react-i18next';
import { Button, PhotoButtons, Section } from '../../../ui';
import { CardPhoto } from '../components/card-photo';

interface PhotoFieldProps {
  photoBase64: string | null;
  /** Receives `undefined` when the photo is removed. */
  onChange: (photoBase64?: string) => void;
}

export function PhotoField({ photoBase64, onChange }: PhotoFieldProps) {
  const { t } = useTranslation('wallet');
  return (
    <Section title={t('card.photo')}>
      {photoBase64 !== null && <CardPhoto photoBase64={photoBase64} />}
      <PhotoButtons onPick={onChange} />
      {photoBase64 !== null && (
        <Button variant="text" label={t('form.removePhoto')} onPress={onChange} />
      )}
    </Section>
  );
}
