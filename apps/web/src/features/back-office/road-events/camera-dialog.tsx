import {
  fixedCameraSchema,
  roadEventModerationRoutes,
  type FixedCamera,
  type ModeratedRoadEvent,
} from '@guide/core/contracts/road-event-moderation';
import { COMPASS_POINTS, COMPASS_STEP_DEGREES } from '@guide/core/geo';
import { cameraSubtypeSchema, cameraTypeSchema } from '@guide/core/road-events';
import { convertSpeedKmh } from '@guide/core/text-values';
import { AngleSlider, Group, Stack } from '@mantine/core';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import classes from '../back-office.module.css';
import {
  FormDialog,
  NumberField,
  PositionFields,
  SelectField,
  TextareaField,
  useRecordId,
  useVersionedRecord,
} from '../form';

const COMPASS_MARKS = COMPASS_POINTS.map((_, index) => ({ value: index * COMPASS_STEP_DEGREES }));

function HeadingField({ control }: { control: Control<FixedCamera> }) {
  const { t } = useTranslation('backOffice');
  const { field } = useController({ control, name: 'heading' });
  return (
    <Group wrap="nowrap" align="flex-end">
      <NumberField
        control={control}
        name="heading"
        label={t('fields.heading')}
        description={t('fields.headingHint')}
      />
      <AngleSlider
        aria-label={t('fields.direction')}
        flex="none"
        size={88}
        thumbSize={typeof field.value === 'number' ? 44 : 0}
        marks={COMPASS_MARKS}
        withLabel={false}
        value={typeof field.value === 'number' ? field.value : 0}
        onChange={field.onChange}
      />
    </Group>
  );
}

function CameraFields({ control }: { control: Control<FixedCamera> }) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const [type, heading] = useWatch({ control, name: ['type', 'heading'] });
  return (
    <div className={classes.columns}>
      <Stack>
        <SelectField
          control={control}
          name="type"
          label={t('fields.type')}
          labelsByValue={Object.fromEntries(
            cameraTypeSchema.options.map((value) => [value, t(`roadEvents:types.${value}`)]),
          )}
        />
        <SelectField
          control={control}
          name="subtype"
          label={t('fields.subtype')}
          labelsByValue={{
            '': t('fields.noSubtype'),
            ...Object.fromEntries(
              cameraSubtypeSchema.options.map((value) => [
                value,
                t(`roadEvents:subtypes.${value}`),
              ]),
            ),
          }}
        />
        <HeadingField control={control} />
        <NumberField
          control={control}
          name="speedLimit"
          label={t('fields.speedLimit')}
          convertText={convertSpeedKmh}
          placeholder={t('unknown')}
        />
        <TextareaField
          control={control}
          name="note"
          label={t('fields.note')}
          description={t('roadEvents:report.publicNoteHint')}
        />
      </Stack>
      <Stack>
        <PositionFields kind={`event:${type}`} headingDegrees={heading} />
      </Stack>
    </div>
  );
}

type Camera = Omit<ModeratedRoadEvent, 'reporter'>;

function extractValues({
  type,
  subtype,
  lat,
  lon,
  heading,
  speedLimit,
  note = '',
}: Camera): FixedCamera {
  return {
    type: cameraTypeSchema.catch('speedcam').parse(type),
    subtype: cameraSubtypeSchema.safeParse(subtype).data,
    lat,
    lon,
    heading,
    speedLimit,
    note,
  };
}

export function CameraDialog(props: { camera?: Camera; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const { getEvent, saveFixedCamera } = roadEventModerationRoutes;
  const params = { id: useRecordId(props.camera) };
  const [camera, handleSaveError] = useVersionedRecord(
    props.camera,
    async () => (await api.request(getEvent, { params })).event,
  );
  const storedValues = camera && extractValues(camera);
  return (
    <FormDialog
      isWide
      title={t(camera ? 'roadEvents.editCamera' : 'roadEvents.createCamera')}
      schema={fixedCameraSchema}
      defaultValues={storedValues ?? { type: 'speedcam', note: '' }}
      storedValues={storedValues}
      sendRequest={(values) => {
        const body = { ...values, expectedVersion: camera?.version };
        return api.request(saveFixedCamera, { params, body }).catch(handleSaveError);
      }}
      onClose={props.onClose}
    >
      {(control) => <CameraFields control={control} />}
    </FormDialog>
  );
}
