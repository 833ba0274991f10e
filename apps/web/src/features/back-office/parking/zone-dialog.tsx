import { parkingModerationRoutes } from '@guide/core/contracts/parking';
import {
  NATIONAL_SMS_NUMBER_TEMPLATE,
  parkingZoneInputSchema,
  type ParkingZone,
} from '@guide/core/parking';
import { SimpleGrid, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import classes from '../back-office.module.css';
import { FormDialog, NumberField, TextField, useRecordId } from '../form';
import { PaidPeriodsField } from './paid-periods-field';
import { PolygonField } from './polygon-field';

export function ZoneDialog({ zone, onClose }: { zone?: ParkingZone; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const params = { id: useRecordId(zone) };
  return (
    <FormDialog
      isWide
      title={zone ? `${zone.code}, ${zone.city}` : t('zones.create')}
      schema={parkingZoneInputSchema}
      defaultValues={
        zone ?? {
          code: '',
          city: '',
          smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE,
          polygon: { type: 'MultiPolygon', coordinates: [] },
        }
      }
      sendRequest={(body) => api.request(parkingModerationRoutes.saveZone, { params, body })}
      onClose={onClose}
    >
      {(control) => (
        <div className={classes.columns}>
          <Stack>
            <SimpleGrid cols={2}>
              <TextField control={control} name="code" label={t('zones.code')} />
              <TextField control={control} name="city" label={t('zones.city')} />
            </SimpleGrid>
            <TextField
              control={control}
              name="smsNumber"
              label={t('zones.smsNumber')}
              description={t('zones.smsNumberHint')}
            />
            <SimpleGrid cols={{ base: 1, xs: 2 }}>
              <NumberField
                control={control}
                name="tariffPerHour"
                label={t('fields.tariffPerHour')}
              />
              <NumberField control={control} name="maxMinutes" label={t('zones.maxMinutes')} />
              <NumberField
                control={control}
                name="billingIncrementMinutes"
                label={t('zones.billingIncrementMinutes')}
                placeholder="15"
              />
              <NumberField
                control={control}
                name="minimumMinutes"
                label={t('zones.minimumMinutes')}
                placeholder="15"
              />
            </SimpleGrid>
            <PaidPeriodsField control={control} />
          </Stack>
          <PolygonField control={control} />
        </div>
      )}
    </FormDialog>
  );
}
