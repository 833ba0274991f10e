import {
  fixedCameraSchema,
  roadEventModerationRoutes,
  type FixedCamera,
} from '@guide/core/contracts/road-event-moderation';
import { COMPASS_POINTS, COMPASS_STEP_DEGREES } from '@guide/core/geo';
import { cameraSubtypeSchema, cameraTypeSchema, type RoadEvent } from '@guide/core/road-events';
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

export function CameraDialog({ camera, onClose }: { camera?: RoadEvent; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const params = { id: useRecordId(camera) };
  const { type, subtype, lat, lon, heading, speedLimit, note = '' } = camera ?? {};
  return (
    <FormDialog
      isWide
      title={t(camera ? 'roadEvents.editCamera' : 'roadEvents.createCamera')}
      schema={fixedCameraSchema}
      defaultValues={{
        type: cameraTypeSchema.catch('speedcam').parse(type),
        subtype: cameraSubtypeSchema.safeParse(subtype).data,
        lat,
        lon,
        heading,
        speedLimit,
        note,
      }}
      sendRequest={(body) =>
        api.request(roadEventModerationRoutes.saveFixedCamera, { params, body })
      }
      onClose={onClose}
    >
      {(control) => <CameraFields control={control} />}
    </FormDialog>
  );
}
