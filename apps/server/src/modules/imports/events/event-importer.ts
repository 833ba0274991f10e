import type { SourcePlace } from '@guide/core/dataset';
import type { EventItem } from '@guide/core/places';
import { createImporter } from '../../../infrastructure/importer';
import { placeImportTarget } from '../../places';

export type SourceEvent = SourcePlace & { event: EventItem };

export const eventImporter = createImporter({
  ...placeImportTarget,
  // An event is not its venue, and the occurrences of a series share their name and position.
  matcher: undefined,
  getContentColumns: (record: SourceEvent, isSample) => ({
    ...placeImportTarget.getContentColumns(record, isSample),
    event: record.event,
  }),
});
