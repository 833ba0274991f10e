import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { RoadEventReport } from '@guide/core/road-events';
import { systemClock } from '@guide/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, Title } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { api } from '../../../api';
import { DiscardGuard, ErrorAlert, formatLocalDateTime } from '../../../ui';
import { RequireSignIn, useUser } from '../../account';
import { BackLink, Panel } from '../panel';
import { applyEventChange } from '../queries';
import { useRoadMap } from '../use-road-map';
import { ReportFields } from './report-fields';
import { createReportFormSchema, type ReportFormValues } from './report-form-schema';

const resolver = zodResolver(createReportFormSchema(systemClock));

/** The start time defaults to the filter's. The stable `id` makes a resubmission idempotent. */
function createDefaultValues(shownDateTime: string | null): Partial<ReportFormValues> {
  return {
    id: crypto.randomUUID(),
    type: 'speedcam',
    position: undefined,
    heading: '',
    speedLimit: '',
    isFixed: false,
    note: '',
    startMode: shownDateTime === null ? 'now' : 'chosen',
    validFrom: shownDateTime ?? formatLocalDateTime(Date.now()),
    validTo: '',
  };
}

export function ReportPanel() {
  const { t } = useTranslation('roadEvents');
  const queryClient = useQueryClient();
  const user = useUser();
  const formId = useId();
  const { filter } = useRoadMap();
  const [defaultValues] = useState(() => createDefaultValues(filter.localDateTime));
  // The state is outside `RequireSignIn`, so it persists when the session expires.
  const form = useForm<ReportFormValues, unknown, RoadEventReport>({ resolver, defaultValues });
  const submission = useMutation({
    mutationFn: (body: RoadEventReport) => api.request(roadEventRoutes.createReport, { body }),
    async onSuccess({ event }, report) {
      await applyEventChange(queryClient, event);
      notifications.show({
        message: t(event.id === report.id ? 'report.sent' : 'report.duplicate'),
      });
    },
  });
  const submitForm = form.handleSubmit((report) => submission.mutate(report));
  if (submission.isSuccess)
    return <Navigate to={`/road-events/${submission.data.event.id}`} replace />;

  const mainAction = (
    <Stack gap="xs">
      <ErrorAlert error={submission.error} />
      <Button type="submit" form={formId} loading={submission.isPending}>
        {t('report.submit')}
      </Button>
    </Stack>
  );
  return (
    <Panel title={t('report.title')} mainAction={user && mainAction}>
      <DiscardGuard isDirty={form.formState.isDirty} />
      <BackLink />
      <Stack p="md" pt="xs">
        <Title>{t('report.title')}</Title>
        <RequireSignIn prompt={t('report.signInPrompt')}>
          {() => (
            <FormProvider {...form}>
              <form id={formId} noValidate onSubmit={(event) => void submitForm(event)}>
                <Stack>
                  <ReportFields />
                </Stack>
              </form>
            </FormProvider>
          )}
        </RequireSignIn>
      </Stack>
    </Panel>
  );
}
