import { normalizeText, type ImportFile } from './decode-text';
import { ImportFileError, quoteValue } from './errors';
import { createLabelKey } from './table-format';

/** Returns the file's defaults by field. Each may be named by any label that `fieldByKey` has. */
export function resolveDefaults<TField extends string>(
  { defaults = {} }: ImportFile,
  fieldByKey: ReadonlyMap<string, TField>,
): Partial<Record<TField, string>> {
  const textByField: Partial<Record<TField, string>> = {};
  for (const [name, text] of Object.entries(defaults)) {
    const field = fieldByKey.get(createLabelKey(name));
    if (!field) {
      const fields = [...new Set(fieldByKey.values())].join(', ');
      throw new ImportFileError(
        `--default must name one of ${fields}, received ${quoteValue(name)}.`,
      );
    }
    textByField[field] = normalizeText(text);
  }
  if ('lat' in textByField !== 'lon' in textByField)
    throw new ImportFileError('--default must give both lat and lon, or neither.');
  return textByField;
}
