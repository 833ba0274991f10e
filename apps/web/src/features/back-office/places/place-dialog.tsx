import type { RouteResponse } from '@guide/core/api';
import { placeModerationRoutes as routes } from '@guide/core/contracts/place-moderation';
import {
  extractListing,
  placeContentSchema,
  type Place,
  type PlaceContent,
} from '@guide/core/places';
import { Modal } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ErrorAlert, LoadingState } from '../../../ui';
import { FormDialog, useRecordId, useVersionedRecord } from '../form';
import { MemberText } from '../shared';
import { PlaceFields } from './place-fields';

interface DialogProps {
  title: string;
  onClose: () => void;
}

type PlaceTemplate = Pick<Place, 'category' | 'event'>;

/** Only an import may omit `name`. */
const newPlaceSchema = placeContentSchema.safeExtend({
  name: placeContentSchema.shape.name.min(1),
});

export function NewPlaceDialog({
  template: { category, event },
  ...dialogProps
}: DialogProps & { template: PlaceTemplate }) {
  const params = { id: useRecordId(undefined) };
  const { lat, lon, ...emptyListing } = extractListing({ category, lat: 0, lon: 0 });
  return (
    <FormDialog
      {...dialogProps}
      isWide
      schema={newPlaceSchema}
      defaultValues={{ ...emptyListing, event }}
      sendRequest={(body) => api.request(routes.savePlace, { params, body })}
    >
      {(control) => <PlaceFields control={control} isEvent={event !== undefined} />}
    </FormDialog>
  );
}

/** Includes a key for each absent field, so that the form detects a cleared one. */
function extractContent(place: Place): PlaceContent {
  const { tariffPerHour, tariffNote, hasFee, isParkAndRide, capacity } = place.carPark ?? {};
  const carPark = place.carPark && { tariffPerHour, tariffNote, hasFee, isParkAndRide, capacity };
  return { ...extractListing(place), carPark, event: place.event };
}

interface EditDialogProps extends DialogProps {
  id: string;
  /** The message of the `wrongInfo` submission that the edit resolves. */
  reportText?: string;
}

function LoadedPlaceDialog({
  id,
  initialRecord,
  reportText,
  ...dialogProps
}: EditDialogProps & { initialRecord: RouteResponse<typeof routes.getPlace> }) {
  const { t } = useTranslation('backOffice');
  const params = { id };
  const [{ place, version }, handleSaveError] = useVersionedRecord(initialRecord, () =>
    api.request(routes.getPlace, { params }),
  );
  const storedValues = extractContent(place);
  return (
    <FormDialog
      {...dialogProps}
      isWide
      schema={placeContentSchema}
      defaultValues={storedValues}
      storedValues={storedValues}
      sendRequest={(content) => {
        const body = { ...content, expectedVersion: version };
        return api.request(routes.savePlace, { params, body }).catch(handleSaveError);
      }}
    >
      {(control) => (
        <>
          {reportText && <MemberText label={t('fields.message')} text={reportText} />}
          <PlaceFields control={control} isEvent={place.event !== undefined} />
        </>
      )}
    </FormDialog>
  );
}

/** Initializes the form from the stored place, and merges a concurrent change into it. */
export function EditPlaceDialog(props: EditDialogProps) {
  const { id, title, onClose } = props;
  const { data, error, refetch } = useQuery({
    queryKey: ['edited-place', id],
    queryFn: () => api.request(routes.getPlace, { params: { id } }),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data) return <LoadedPlaceDialog {...props} initialRecord={data} />;
  return (
    <Modal title={title} opened withCloseButton={false} onClose={onClose}>
      {error ? <ErrorAlert error={error} onRetry={refetch} /> : <LoadingState />}
    </Modal>
  );
}
