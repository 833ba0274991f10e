import { swappedDaySchema } from '@guide/core/calendar';
import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import { CheckboxField, FormDialog, TextField } from '../form';
import { DataTable, DeleteButton, DialogButton, SectionPage, useRouteQuery } from '../shared';
import { CalendarYears } from './calendar-years';

function SwappedDayDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  return (
    <FormDialog
      title={t('swappedDays.create')}
      schema={swappedDaySchema}
      defaultValues={{ id: '', isWorkingDay: true }}
      sendRequest={({ id, ...body }) =>
        api.request(routes.saveSwappedDay, { params: { id }, body })
      }
      onClose={onClose}
    >
      {(control) => (
        <>
          <TextField control={control} name="id" type="date" label={t('swappedDays.date')} />
          <CheckboxField
            control={control}
            name="isWorkingDay"
            label={t('zones.dayTypes.workingDay')}
            description={t('swappedDays.workingDayHint')}
          />
        </>
      )}
    </FormDialog>
  );
}

export function SwappedDaysPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate, formatWeekday } = useFormatter();
  return (
    <SectionPage
      title={t('swappedDays.title')}
      description={t('swappedDays.description')}
      actions={
        <DialogButton label={t('swappedDays.create')} variant="filled">
          {(onClose) => <SwappedDayDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <QueryState query={useRouteQuery(routes.listSwappedDays, {})}>
        {(calendar) => (
          <>
            <CalendarYears {...calendar} />
            <DataTable
              rows={calendar.swappedDays}
              columns={[
                {
                  header: t('swappedDays.date'),
                  renderCell: ({ id }) => formatDate(Date.parse(id)),
                  renderDetail: ({ id }) => formatWeekday(Date.parse(id)),
                },
                {
                  header: t('zones.dayType'),
                  renderCell: ({ isWorkingDay }) =>
                    t(`zones.dayTypes.${isWorkingDay ? 'workingDay' : 'restDay'}`),
                },
              ]}
              renderActions={({ id }) => (
                <DeleteButton
                  name={formatDate(Date.parse(id))}
                  message={t('swappedDays.deleteMessage')}
                  sendRequest={() => api.request(routes.removeSwappedDay, { params: { id } })}
                />
              )}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}
