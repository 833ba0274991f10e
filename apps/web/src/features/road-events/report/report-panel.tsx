import {
  privateReportSchema,
  roadEventRoutes,
  type PrivateReport,
} from '@guide/core/contracts/road-events';
import { classifyReportResponse, type RoadEventReport } from '@guide/core/road-events';
import { systemClock } from '@guide/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, Title } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';
import { api } from '../../../api';
import { DiscardGuard, ErrorAlert, formatLocalDateTime } from '../../../ui';
import { RequireSignIn, SuspensionAlert, useUser } from '../../account';
import { BackLink, Panel } from '../panel';
import { applyEventChange } from '../queries';
import { useRoadMap } from '../use-road-map';
import { ReportFields } from './report-fields';
import { createReportFormSchema, type ReportFormValues } from './report-form-schema';

const resolver = zodResolver(createReportFormSchema(systemClock));

/** The start time defaults to the filter's. */
function createDefaultValues(shownDateTime: string | null): Partial<ReportFormValues> {
  return {
    id: crypto.randomUUID(),
    type: 'speedcam',
    subtype: '',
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

function createCorrectionValues(report: PrivateReport): ReportFormValues {
  const {
    id,
    type,
    subtype = '',
    lat,
    lon,
    heading = '',
    speedLimit = '',
    isFixed,
    note = '',
    requestedValidTo,
  } = report;
  return {
    id: crypto.randomUUID(),
    replacesId: id,
    type,
    subtype,
    position: { lat, lon },
    heading: String(heading),
    speedLimit: String(speedLimit),
    isFixed,
    note,
    startMode: 'chosen',
    validFrom: formatLocalDateTime(Date.parse(report.validFrom)),
    validTo: requestedValidTo ? formatLocalDateTime(Date.parse(requestedValidTo)) : '',
  };
}

/**
 * A failed attempt may have been stored, and the server answers its id with that result. So only an
 * unchanged report reuses the id, and a changed one first withdraws the attempt.
 */
function useReportSender() {
  const attemptRef = useRef<{ id: string; valuesJson: string }>(null);
  return async (values: RoadEventReport) => {
    const valuesJson = JSON.stringify(values);
    attemptRef.current ??= { id: values.id, valuesJson };
    if (attemptRef.current.valuesJson !== valuesJson) {
      // The response to the withdrawal can be lost too, so no later report may reuse this id.
      attemptRef.current.valuesJson = '';
      await api.request(roadEventRoutes.withdrawReport, { params: { id: attemptRef.current.id } });
      attemptRef.current = { id: crypto.randomUUID(), valuesJson };
    }
    const report = { ...values, id: attemptRef.current.id };
    return { report, response: await api.request(roadEventRoutes.createReport, { body: report }) };
  };
}

/** A link with an own report as its `state` opens the correction of that report. */
export function ReportPanel() {
  const { t } = useTranslation('roadEvents');
  const queryClient = useQueryClient();
  const user = useUser();
  const formId = useId();
  const { filter } = useRoadMap();
  const location = useLocation();
  const [defaultValues] = useState(() => {
    const report = privateReportSchema.safeParse(location.state).data;
    return report ? createCorrectionValues(report) : createDefaultValues(filter.localDateTime);
  });
  const title = t(defaultValues.replacesId ? 'ownReport.correct' : 'report.title');
  // The state is outside `RequireSignIn`, so it persists when the session expires.
  const form = useForm<ReportFormValues, unknown, RoadEventReport>({ resolver, defaultValues });
  const submission = useMutation({
    mutationFn: useReportSender(),
    async onSuccess({ response, report }) {
      await applyEventChange(queryClient, response.event);
      notifications.show({
        message: t(`report.${classifyReportResponse(report, response)}`),
      });
    },
  });
  const submitForm = form.handleSubmit((report) => submission.mutate(report));
  if (submission.isSuccess) {
    // A held report has no public page, and is listed on the account's.
    const { event, holdReason } = submission.data.response;
    return <Navigate to={holdReason ? '/account' : `/road-events/${event.id}`} replace />;
  }

  const mainAction = (
    <Stack gap="xs">
      <ErrorAlert error={submission.error} />
      <Button type="submit" form={formId} loading={submission.isPending}>
        {t('report.submit')}
      </Button>
    </Stack>
  );
  return (
    <Panel title={title} mainAction={user && !user.suspensionReason && mainAction}>
      <DiscardGuard isDirty={form.formState.isDirty} />
      <BackLink />
      <Stack p="md" pt="xs">
        <Title>{title}</Title>
        <RequireSignIn prompt={t('report.signInPrompt')}>
          {({ suspensionReason }) =>
            suspensionReason ? (
              <SuspensionAlert reason={suspensionReason} />
            ) : (
              <FormProvider {...form}>
                <form id={formId} noValidate onSubmit={(event) => void submitForm(event)}>
                  <Stack>
                    <ReportFields />
                  </Stack>
                </form>
              </FormProvider>
            )
          }
        </RequireSignIn>
      </Stack>
    </Panel>
  );
}
