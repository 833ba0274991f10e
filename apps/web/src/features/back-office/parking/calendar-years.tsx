import type { RouteResponse } from '@guide/core/api';
import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { Badge } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ActionButton, DataTable } from '../shared';

/** Lists this year, the next and any later one with an entry, with whether each is complete. */
export function CalendarYears({
  swappedDays,
  completeYears,
}: RouteResponse<typeof routes.listSwappedDays>) {
  const { t } = useTranslation('backOffice');
  const [currentYear] = useState(() => new Date().getFullYear());
  const enteredYears = [...swappedDays, ...completeYears].map(({ id }) => Number(id.slice(0, 4)));
  const rows = [...new Set([currentYear, currentYear + 1, ...enteredYears])]
    .filter((year) => year >= currentYear)
    .map(String)
    .sort()
    .map((id) => ({
      id,
      dayCount: swappedDays.filter((day) => day.id.startsWith(id)).length,
      isComplete: completeYears.some((year) => year.id === id),
    }));

  return (
    <DataTable
      rows={rows}
      columns={[
        {
          header: t('swappedDays.year'),
          renderCell: ({ id }) => <b>{id}</b>,
          renderDetail: ({ dayCount }) => t('swappedDays.dayCount', { dayCount }),
        },
        {
          header: t('fields.status'),
          renderCell: ({ isComplete }) => (
            <Badge color={isComplete ? 'primary' : 'warning'}>
              {t(isComplete ? 'swappedDays.complete' : 'swappedDays.incomplete')}
            </Badge>
          ),
          renderDetail: ({ isComplete }) => !isComplete && t('swappedDays.incompleteHint'),
        },
      ]}
      renderActions={({ id, dayCount, isComplete }) => {
        const completionKey = dayCount === 0 ? 'markWithoutDays' : 'markComplete';
        return (
          <ActionButton
            label={t(`swappedDays.${isComplete ? 'reopen' : completionKey}`)}
            sendRequest={() =>
              api.request(routes.saveCalendarYear, {
                params: { id },
                body: { isComplete: !isComplete },
              })
            }
          />
        );
      }}
    />
  );
}
