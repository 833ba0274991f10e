import { parkingModerationRoutes, type ModeratedZone } from '@guide/core/contracts/parking';
import {
  NATIONAL_SMS_NUMBER_TEMPLATE,
  parkingZoneInputSchema,
  type Tariff,
} from '@guide/core/parking';
import { SimpleGrid, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import classes from '../back-office.module.css';
import {
  FormDialog,
  NumberField,
  TariffField,
  TextField,
  useRecordId,
  useVersionedRecord,
} from '../form';
import { PaidPeriodsField } from './paid-periods-field';
import { PolygonField } from './polygon-field';
import { RuleOverrides } from './rule-overrides';

/** The form detects a cleared field only by its key. */
const ABSENT_VALUES = Object.fromEntries(
  Object.keys(parkingZoneInputSchema.shape).map((name) => [name, undefined]),
);

export function ZoneDialog(props: { zone?: ModeratedZone; terms?: Tariff; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const params = { id: useRecordId(props.zone) };
  const { getZone, saveZone } = parkingModerationRoutes;
  const [zone, handleSaveError] = useVersionedRecord(
    props.zone,
    async () => (await api.request(getZone, { params })).zone,
  );
  const storedValues = zone && { ...ABSENT_VALUES, ...zone };
  return (
    <FormDialog
      isWide
      title={zone ? `${zone.code}, ${zone.city}` : t('zones.create')}
      schema={parkingZoneInputSchema}
      defaultValues={
        storedValues ?? {
          code: '',
          city: '',
          smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE,
          polygon: { type: 'MultiPolygon', coordinates: [] },
        }
      }
      storedValues={storedValues}
      sendRequest={(values) => {
        const body = { ...values, expectedVersion: zone?.version };
        return api.request(saveZone, { params, body }).catch(handleSaveError);
      }}
      onClose={props.onClose}
    >
      {(control) => (
        <>
          {props.zone && props.terms && <RuleOverrides zone={props.zone} terms={props.terms} />}
          <div className={classes.columns}>
            <Stack>
              <SimpleGrid style={{ gridTemplateColumns: '3fr 5fr' }}>
                <TextField
                  control={control}
                  name="code"
                  label={t('zones.code')}
                  invalidMessage={t('zones.invalidCode')}
                />
                <TextField control={control} name="city" label={t('zones.city')} />
              </SimpleGrid>
              <TextField
                control={control}
                name="smsNumber"
                label={t('zones.smsNumber')}
                description={t('zones.smsNumberHint')}
                invalidMessage={t('zones.invalidSmsNumber')}
              />
              <SimpleGrid cols={{ base: 1, xs: 2 }}>
                <TariffField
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
            {/* The editor reads the polygon only when it starts. */}
            <PolygonField key={zone?.version} control={control} />
          </div>
        </>
      )}
    </FormDialog>
  );
}
