import { BUDAPEST_CENTER } from '@guide/core/geo';
import { MAX_CAR_NOTE_LENGTH, type ParkingSession } from '@guide/core/parking';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationFix } from '../../../hooks/use-location';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  BottomSheet,
  Button,
  ListRow,
  LocationPicker,
  MapView,
  Section,
  SectionHeading,
  SPACING,
  TextField,
  useAsyncAction,
} from '../../../ui';
import { useParkingService } from '../context';
import { useParkedCarMarker } from './use-parked-car-marker';

const CAR_ZOOM = 16;

export function CarDetails({ session }: { session: ParkingSession }) {
  const { t } = useTranslation('parking');
  const fix = useLocationFix();
  const marker = useParkedCarMarker();
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = t(marker ? 'car.edit' : 'car.noPosition');

  return (
    <>
      <SectionHeading title={t('car.title')} />
      {marker && (
        <MapView
          label={t('car.map')}
          camera={{ center: marker, zoom: CAR_ZOOM }}
          isInteractive={false}
          markers={[marker]}
          userPosition={fix && { lat: fix.lat, lon: fix.lon }}
          style={styles.map}
        />
      )}
      <ListRow
        icon={MapPin}
        title={session.carNote || editLabel}
        subtitle={session.carNote && editLabel}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CarSheet session={session} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Every way of closing the sheet saves the input, so that the note is never lost. */
function CarSheet({ session, onClose }: { session: ParkingSession; onClose: () => void }) {
  const { t } = useTranslation(['parking', 'common']);
  const { location } = useRuntime();
  const parking = useParkingService();
  const [position, setPosition] = useState(session.carPosition ?? location.store.getState().fix);
  const [note, setNote] = useState(session.carNote);
  const saveAction = useAsyncAction(async () => {
    const carPosition = position && { lat: position.lat, lon: position.lon };
    await parking.updateSession({ type: 'carChanged', carPosition, carNote: note.trim() });
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('car.title')}
      onClose={saveAction.run}
      footer={<Button label={t('common:actions.done')} onPress={saveAction.run} />}
    >
      <Section>
        <LocationPicker
          label={t('car.map')}
          kind="car"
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
      </Section>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ map: { height: 170, marginTop: SPACING.sm } });
