import { coordinatesSchema } from '@guide/core/geo';
import {
  isCameraType,
  isClosureEndValid,
  isReportStartValid,
  roadEventReportFieldsSchema,
  type RoadEventReport,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { z } from 'zod';
import { parseLocalDateTime } from '../../../ui';

/** The value of a select whose empty option means "not given". */
const optionalNumberSchema = z
  .string()
  .transform((text) => (text === '' ? undefined : Number(text)));

const fieldsSchema = roadEventReportFieldsSchema
  .pick({ id: true, type: true, note: true, isFixed: true })
  .extend({
    position: coordinatesSchema,
    heading: optionalNumberSchema,
    speedLimit: optionalNumberSchema,
    startMode: z.enum(['now', 'chosen']),
    start: z.string().transform(parseLocalDateTime),
    end: z.string().transform(parseLocalDateTime),
  });
export type ReportFormValues = z.input<typeof fieldsSchema>;

/** Converts the form's values to a report. Fields that the chosen type hides are left out. */
export function createReportFormSchema(clock: Clock) {
  return fieldsSchema.transform(
    ({ position, speedLimit, isFixed, startMode, start, end, ...fields }, context) => {
      const report: RoadEventReport = {
        ...fields,
        ...position,
        ...(isCameraType(fields.type) && { speedLimit, isFixed }),
      };
      const nowMs = clock.getTimeMs();
      const startMs = startMode === 'chosen' ? start : nowMs;

      if (startMs === null || !isReportStartValid(startMs, nowMs))
        context.addIssue({ code: 'custom', path: ['start'] });
      else if (startMode === 'chosen') report.validFrom = formatTimestamp(startMs);

      if (fields.type !== 'closure') return report;
      if (end === null || !isClosureEndValid(startMs ?? nowMs, end))
        context.addIssue({ code: 'custom', path: ['end'] });
      else report.validTo = formatTimestamp(end);
      return report;
    },
  );
}
