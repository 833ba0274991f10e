import { BUDAPEST_CENTER } from '@guide/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import {
  BottomSheet,
  Button,
  LocationPicker,
  PhotoButtons,
  Section,
  TextField,
  useAsyncAction,
} from '../../ui';
import { CarPhoto } from './car-photo';
import { useParkedCarService } from './context';
import { MAX_CAR_NOTE_LENGTH, type CarDraft } from './parked-car-service';

interface CarSheetProps {
  savedDraft: CarDraft;
  onClose: () => void;
}

/** Only Save stores the input: a scroll that starts on the map moves the pin. */
export function CarSheet({ savedDraft, onClose }: CarSheetProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { location } = useRuntime();
  const parkedCar = useParkedCarService();
  const [position, setPosition] = useState(savedDraft.position ?? location.store.getState().fix);
  const [note, setNote] = useState(savedDraft.note);
  const [photoBase64, setPhotoBase64] = useState(savedDraft.photoBase64);
  const saveAction = useAsyncAction(async () => {
    await parkedCar.saveDraft({ position, note: note.trim(), photoBase64 });
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('car.title')}
      onClose={onClose}
      hasUnsavedInput={note !== savedDraft.note || photoBase64 !== savedDraft.photoBase64}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!position && !note.trim() && photoBase64 === null}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Section>
        <LocationPicker
          label={t(position ? 'car.map' : 'car.noPosition')}
          kind={position ? 'car' : undefined}
          value={position ?? BUDAPEST_CENTER}
          onChange={setPosition}
        />
        <TextField
          label={t('car.note')}
          placeholder={t('car.notePlaceholder')}
          value={note}
          onChangeText={setNote}
          maxLength={MAX_CAR_NOTE_LENGTH}
        />
        {photoBase64 === null ? (
          <PhotoButtons onPick={setPhotoBase64} />
        ) : (
          <>
            <CarPhoto photoBase64={photoBase64} />
            <Button
              variant="text"
              label={t('car.removePhoto')}
              onPress={() => setPhotoBase64(null)}
            />
          </>
        )}
      </Section>
    </BottomSheet>
  );
}
