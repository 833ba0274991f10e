import {
  MAX_IMPORT_FILE_BYTES,
  type ImportOptions,
  type ImportRecordType,
} from '@guide/core/contracts/imports';
import { cameraTypeSchema } from '@guide/core/road-events';
import { FileInput, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { listOptions } from '../shared';

const ENCODINGS = {
  'utf-8': 'UTF-8',
  'windows-1250': 'Windows-1250',
  'iso-8859-2': 'ISO-8859-2',
  'utf-16le': 'UTF-16',
};

export type ImportFormValues = ImportOptions & { file: File | null };

interface ImportFormProps {
  values: ImportFormValues;
  onChange: (changes: Partial<ImportFormValues>) => void;
}

export function hasValidSize(file: File | null): file is File {
  return file !== null && file.size > 0 && file.size <= MAX_IMPORT_FILE_BYTES;
}

/** Matches the default of `data:import`, so that either replaces the other's import of a file. */
function getSourceName(file: File | null): string {
  return file?.name.replace(/\.[^.]+$/, '') ?? '';
}

function DefaultSelect({
  field,
  labelsByValue,
  values,
  onChange,
}: ImportFormProps & { field: 'category' | 'type'; labelsByValue: Record<string, string> }) {
  const { t } = useTranslation('backOffice');
  return (
    <NativeSelect
      label={t(`imports.defaults.${field}`)}
      data={listOptions({ '': t('imports.defaults.none'), ...labelsByValue })}
      value={values.defaults?.[field] ?? ''}
      onChange={({ currentTarget: { value } }) =>
        onChange({ defaults: value ? { [field]: value } : undefined })
      }
    />
  );
}

export function ImportForm(props: ImportFormProps) {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const { values, onChange } = props;
  const { recordType, file } = values;
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} maw="48rem">
      <NativeSelect
        label={t('imports.recordType')}
        data={listOptions(t('imports.recordTypes', { returnObjects: true }))}
        value={recordType}
        onChange={({ currentTarget }) =>
          onChange({
            recordType: currentTarget.value as ImportRecordType,
            defaults: undefined,
            dataDate: undefined,
          })
        }
      />
      <FileInput
        size="md"
        label={t('imports.file')}
        placeholder={t('imports.chooseFile')}
        value={file}
        error={file && !hasValidSize(file) && t('imports.invalidSize')}
        onChange={(newFile) => onChange({ file: newFile, sourceName: getSourceName(newFile) })}
      />
      <NativeSelect
        label={t('imports.encoding')}
        data={listOptions(ENCODINGS)}
        value={values.encoding ?? 'utf-8'}
        onChange={({ currentTarget }) => onChange({ encoding: currentTarget.value })}
      />
      <TextInput
        label={t('imports.sourceName')}
        description={t('imports.sourceNameHint')}
        inputWrapperOrder={['label', 'input', 'description']}
        maxLength={200}
        value={values.sourceName}
        onChange={({ currentTarget }) => onChange({ sourceName: currentTarget.value })}
      />
      {recordType === 'places' && (
        <DefaultSelect
          {...props}
          field="category"
          labelsByValue={t('places.categories', { returnObjects: true })}
        />
      )}
      {recordType === 'speed-cameras' && (
        <DefaultSelect
          {...props}
          field="type"
          labelsByValue={Object.fromEntries(
            cameraTypeSchema.options.map((type) => [type, t(`roadEvents:types.${type}`)]),
          )}
        />
      )}
      {recordType.startsWith('parking-') && (
        <TextInput
          type="date"
          label={t('imports.dataDate')}
          description={t('imports.dataDateHint')}
          inputWrapperOrder={['label', 'input', 'description']}
          value={values.dataDate ?? ''}
          onChange={({ currentTarget }) => onChange({ dataDate: currentTarget.value || undefined })}
        />
      )}
    </SimpleGrid>
  );
}
