import { tariffProposalSchema } from '@guide/core/submissions';
import { convertTariff } from '@guide/core/text-values';
import { z } from 'zod';

interface TariffFormValues {
  tariffPerHour: string;
  tariffNote: string;
  photoId?: string;
}

/** Only the owner may omit the photo of the board. */
export function createTariffFormSchema({ isOwner }: { isOwner: boolean }) {
  return z
    .transform((values: TariffFormValues): z.input<typeof tariffProposalSchema> => ({
      ...values,
      tariffPerHour:
        values.tariffPerHour.trim() === ''
          ? undefined
          : (convertTariff(values.tariffPerHour) ?? NaN),
    }))
    .pipe(
      tariffProposalSchema.refine(({ photoId }) => isOwner || photoId !== undefined, {
        path: ['photoId'],
        error: 'photoId is required',
      }),
    );
}
