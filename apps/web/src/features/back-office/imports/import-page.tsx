import {
  importRoutes,
  PENDING_IMPORT_STATUSES,
  type ImportJob,
  type ImportResult,
  type MatchDecision,
} from '@guide/core/contracts/imports';
import { Alert, Button, Checkbox, Fieldset, Group, Progress, Stack, Text } from '@mantine/core';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { api } from '../../../api';
import { ErrorAlert } from '../../../ui';
import { readBase64, SectionPage } from '../shared';
import { hasValidSize, ImportForm, type ImportFormValues } from './import-form';
import { FailureAlert, IssueList } from './import-issues';
import { ImportSummary, RecordPreview } from './import-summary';

const POLL_INTERVAL_MS = 500;
/** An empty bar would show no animation. */
const MIN_SHOWN_PERCENT = 5;

/** The progress appears below the form, so the page must not scroll to its top. */
const NAVIGATE_OPTIONS = { replace: true, preventScrollReset: true };

const getQueryKey = (id: string | null) => ['import', id];

function isPending(job: ImportJob | undefined): boolean {
  return job !== undefined && PENDING_IMPORT_STATUSES.includes(job.status);
}

function ImportProgress({ job: { status, progressPercent } }: { job: ImportJob }) {
  const { t } = useTranslation('backOffice');
  const label = t(status === 'importing' ? 'imports.importing' : 'imports.previewing');
  return (
    <Stack gap="xs" maw="48rem">
      <Text role="status">{label}</Text>
      <Progress
        animated
        size="lg"
        aria-label={label}
        value={Math.max(progressPercent, MIN_SHOWN_PERCENT)}
      />
    </Stack>
  );
}

function ImportConfirmation({
  id,
  preview,
  onKeepSeparate,
}: {
  id: string;
  preview: ImportResult;
  onKeepSeparate?: () => void;
}) {
  const { t } = useTranslation('backOffice');
  const queryClient = useQueryClient();
  const [force, setForce] = useState(false);
  const [matchDecisions, setMatchDecisions] = useState<MatchDecision[]>([]);
  const confirmation = useMutation({
    mutationFn: () =>
      api.request(importRoutes.confirmImport, { params: { id }, body: { force, matchDecisions } }),
    onSuccess: (job) => queryClient.setQueryData(getQueryKey(id), job),
  });
  const { predecessorName, requiresForce, droppedCount, records } = preview;
  const { retiredCount } = preview.changes;
  const reducedCount = droppedCount - retiredCount;
  const forceSentences = [
    t('imports.force.confirmation'),
    retiredCount > 0 && t('imports.force.retired', { recordCount: retiredCount }),
    reducedCount > 0 && t('imports.force.reduced', { recordCount: reducedCount }),
  ];
  return (
    <>
      <ImportSummary changes={preview.changes} />
      {predecessorName && (
        <Alert color="warning" maw="48rem">
          <Group justify="space-between" gap="xs">
            {t('imports.replacesSource', { predecessorName })}
            {onKeepSeparate && (
              <Button variant="default" size="xs" onClick={onKeepSeparate}>
                {t('imports.keepSeparate')}
              </Button>
            )}
          </Group>
        </Alert>
      )}
      {requiresForce && (
        <Checkbox
          size="md"
          label={forceSentences.filter(Boolean).join(' ')}
          checked={force}
          onChange={(event) => setForce(event.currentTarget.checked)}
        />
      )}
      <ErrorAlert error={confirmation.error} />
      <Group>
        <Button
          disabled={records.length === 0 || (requiresForce && !force)}
          loading={confirmation.isPending}
          onClick={() => confirmation.mutate()}
        >
          {t('imports.apply')}
        </Button>
      </Group>
      <IssueList
        result={preview}
        decisions={matchDecisions}
        onDecisionsChange={setMatchDecisions}
      />
      <RecordPreview records={records} />
    </>
  );
}

/** The job's id is in the URL's query string, so its progress persists across reloads. */
export function ImportPage() {
  const { t } = useTranslation('backOffice');
  const queryClient = useQueryClient();
  const [searchParams, setSearchParams] = useSearchParams();
  const id = searchParams.get('id');
  const [values, setValues] = useState<ImportFormValues>({
    recordType: 'car-parks',
    file: null,
    sourceName: '',
  });
  // Both requests of a double click have this id, so they create one job.
  const [uploadId, setUploadId] = useState(() => crypto.randomUUID());

  const {
    data: job,
    error,
    refetch,
  } = useQuery({
    queryKey: getQueryKey(id),
    queryFn: id ? () => api.request(importRoutes.getImport, { params: { id } }) : skipToken,
    refetchInterval: ({ state }) => isPending(state.data) && POLL_INTERVAL_MS,
  });
  const upload = useMutation({
    async mutationFn({ file, id, ...options }: ImportFormValues & { file: File; id: string }) {
      const body = { ...options, fileBase64: await readBase64(file) };
      return api.request(importRoutes.uploadImport, { params: { id }, body });
    },
    onSuccess(newJob, { id }) {
      queryClient.setQueryData(getQueryKey(id), newJob);
      setSearchParams({ id }, NAVIGATE_OPTIONS);
      setUploadId(crypto.randomUUID());
    },
  });

  function updateValues(changes: Partial<ImportFormValues>): void {
    setValues({ ...values, ...changes });
    setUploadId(crypto.randomUUID());
    if (id) setSearchParams({}, NAVIGATE_OPTIONS);
    upload.reset();
  }

  const { file } = values;
  const requestPreview =
    hasValidSize(file) && values.sourceName.trim() !== ''
      ? (changes?: { isSeparateSource: boolean }) =>
          upload.mutate({ ...values, ...changes, file, id: uploadId })
      : undefined;

  return (
    <SectionPage title={t('imports.title')} description={t('imports.description')}>
      <Fieldset variant="unstyled" m={0} disabled={upload.isPending || job?.status === 'importing'}>
        <ImportForm values={values} onChange={updateValues} />
      </Fieldset>
      <ErrorAlert error={upload.error} />
      <ErrorAlert error={error} onRetry={refetch} />
      {job && !file && <Text fw={600}>{`${t('imports.file')}: ${job.sourceName}`}</Text>}
      {job?.failure && <FailureAlert failure={job.failure} />}
      {(!job || job.status === 'failed') && (
        <Group>
          <Button
            disabled={!requestPreview}
            loading={upload.isPending}
            onClick={() => requestPreview?.()}
          >
            {t('imports.preview')}
          </Button>
        </Group>
      )}
      {job && isPending(job) && <ImportProgress job={job} />}
      {id && job?.status === 'previewed' && job.result && (
        <ImportConfirmation
          key={id}
          id={id}
          preview={job.result}
          onKeepSeparate={requestPreview && (() => requestPreview({ isSeparateSource: true }))}
        />
      )}
      {job?.status === 'imported' && job.result && (
        <>
          <ImportSummary isCompleted changes={job.result.changes} />
          <IssueList result={job.result} />
        </>
      )}
    </SectionPage>
  );
}
