import { ApiError, getProblemCode } from '@guide/core/api';
import {
  importRoutes,
  MAX_IMPORT_FILE_BYTES,
  type ImportRecordType,
} from '@guide/core/contracts/imports';
import {
  Button,
  Checkbox,
  FileInput,
  Group,
  NativeSelect,
  SimpleGrid,
  Text,
  TextInput,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ErrorAlert } from '../../../ui';
import { listOptions, readBase64, SectionPage, useAction } from '../shared';
import { ImportSummary, IssueList, RecordPreview } from './import-summary';

const ENCODINGS = {
  'utf-8': 'UTF-8',
  'windows-1250': 'Windows-1250',
  'iso-8859-2': 'ISO-8859-2',
  'utf-16le': 'UTF-16',
};

interface ImportOptions {
  recordType: ImportRecordType;
  file: File | null;
  sourceName: string;
  encoding?: keyof typeof ENCODINGS;
}

/** Matches the default of `data:import`, so that either replaces the other's import of a file. */
function getSourceName(file: File | null): string {
  return file?.name.replace(/\.[^.]+$/, '') ?? '';
}

async function requestPreview({ file, ...options }: ImportOptions & { file: File }) {
  const body = { ...options, fileBase64: await readBase64(file) };
  return { body, ...(await api.request(importRoutes.previewImport, { body })) };
}

function ImportError({ error }: { error: Error | null }) {
  const hasDetail = error instanceof ApiError && getProblemCode(error) === 'invalid-import-file';
  return (
    <>
      <ErrorAlert error={error} />
      {hasDetail && <Text lang="en">{error.problem.detail}</Text>}
    </>
  );
}

/** Imports the bytes that were previewed, even if the file has changed since. */
function ImportConfirmation({ preview }: { preview: Awaited<ReturnType<typeof requestPreview>> }) {
  const { t } = useTranslation('backOffice');
  const [force, setForce] = useState(false);
  const action = useAction(
    () => api.request(importRoutes.applyImport, { body: { ...preview.body, force } }),
    t('imports.completed'),
  );
  if (action.data) {
    return (
      <>
        <ImportSummary title={t('imports.completed')} changes={action.data.changes} />
        <IssueList result={action.data} />
      </>
    );
  }
  return (
    <>
      <ImportSummary title={t('imports.preview')} changes={preview.changes} />
      {preview.requiresForce && (
        <Checkbox
          size="md"
          label={t('imports.force', { retiredCount: preview.changes.retiredCount })}
          checked={force}
          onChange={(event) => setForce(event.currentTarget.checked)}
        />
      )}
      <ImportError error={action.error} />
      <Group>
        <Button
          disabled={preview.records.length === 0 || (preview.requiresForce && !force)}
          loading={action.isPending}
          onClick={() => action.mutate()}
        >
          {t('imports.apply')}
        </Button>
      </Group>
      <IssueList result={preview} />
      <RecordPreview records={preview.records} />
    </>
  );
}

export function ImportPage() {
  const { t } = useTranslation('backOffice');
  const [options, setOptions] = useState<ImportOptions>({
    recordType: 'car-parks',
    file: null,
    sourceName: '',
  });
  const { recordType, file, sourceName, encoding } = options;
  const preview = useMutation({ mutationFn: requestPreview });
  const hasValidSize = file !== null && file.size > 0 && file.size <= MAX_IMPORT_FILE_BYTES;

  function updateOptions(changes: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changes });
    preview.reset();
  }

  return (
    <SectionPage title={t('imports.title')} description={t('imports.description')}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} maw="48rem">
        <NativeSelect
          label={t('imports.recordType')}
          data={listOptions(t('imports.recordTypes', { returnObjects: true }))}
          value={recordType}
          onChange={(event) =>
            updateOptions({ recordType: event.currentTarget.value as ImportRecordType })
          }
        />
        <FileInput
          size="md"
          label={t('imports.file')}
          placeholder={t('imports.chooseFile')}
          value={file}
          error={file && !hasValidSize && t('imports.invalidSize')}
          onChange={(newFile) =>
            updateOptions({ file: newFile, sourceName: getSourceName(newFile) })
          }
        />
        <NativeSelect
          label={t('imports.encoding')}
          data={listOptions(ENCODINGS)}
          value={encoding ?? 'utf-8'}
          onChange={(event) =>
            updateOptions({ encoding: event.currentTarget.value as keyof typeof ENCODINGS })
          }
        />
        <TextInput
          label={t('imports.sourceName')}
          description={t('imports.sourceNameHint')}
          inputWrapperOrder={['label', 'input', 'description']}
          maxLength={200}
          value={sourceName}
          onChange={(event) => updateOptions({ sourceName: event.currentTarget.value })}
        />
      </SimpleGrid>
      <ImportError error={preview.error} />
      {preview.data ? (
        <ImportConfirmation preview={preview.data} />
      ) : (
        <Group>
          <Button
            disabled={!hasValidSize || sourceName.trim() === ''}
            loading={preview.isPending}
            onClick={() => file && preview.mutate({ ...options, file })}
          >
            {t('imports.preview')}
          </Button>
        </Group>
      )}
    </SectionPage>
  );
}
