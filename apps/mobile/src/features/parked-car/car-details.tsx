import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationFix } from '../../hooks/use-location';
import { ListRow, MapView, Section, SPACING } from '../../ui';
import { CarPhoto } from './car-photo';
import { CarSheet } from './car-sheet';
import type { CarDraft } from './parked-car-service';
import { useCarPhoto, useParkedCar, useParkedCarMarker } from './use-parked-car';

const CAR_ZOOM = 16;

/** The car's pin, note and photo, and the row that edits them. */
export function CarDetails({ mapHeightDp = 170 }: { mapHeightDp?: number }) {
  const { t } = useTranslation('trip');
  const fix = useLocationFix();
  const { position = null, note = '' } = useParkedCar() ?? {};
  const marker = useParkedCarMarker();
  const photoBase64 = useCarPhoto();
  const [editedDraft, setEditedDraft] = useState<CarDraft | null>(null);
  const editLabel = t(marker ? 'car.edit' : 'car.mark');

  return (
    <>
      {marker && (
        <MapView
          label={t('car.map')}
          camera={{ center: marker, zoom: CAR_ZOOM }}
          isInteractive={false}
          markers={[marker]}
          userPosition={fix && { lat: fix.lat, lon: fix.lon }}
          style={{ height: mapHeightDp, marginTop: SPACING.sm }}
        />
      )}
      <ListRow
        icon={Pencil}
        title={note || editLabel}
        subtitle={note && editLabel}
        onPress={() => {
          if (photoBase64 !== undefined) setEditedDraft({ position, note, photoBase64 });
        }}
      />
      {photoBase64 ? (
        <Section>
          <CarPhoto photoBase64={photoBase64} />
        </Section>
      ) : null}
      {editedDraft && <CarSheet savedDraft={editedDraft} onClose={() => setEditedDraft(null)} />}
    </>
  );
}
