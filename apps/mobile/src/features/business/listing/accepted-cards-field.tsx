import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardProgram } from '@guide/core/club';
import { Banner, Section, SectionHeading, SwitchRow } from '../../../ui';
import type { ListingFormValues } from './listing-form-schema';

export function AcceptedCardsField({ programs }: { programs: readonly CardProgram[] }) {
  const { t } = useTranslation(['places', 'business']);
  const { field, fieldState } = useController<ListingFormValues, 'acceptedCardProgramIds'>({
    name: 'acceptedCardProgramIds',
  });
  const { value: acceptedIds, onChange } = field;
  if (programs.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('discount.acceptedCards')} />
      {programs.map(({ id, name, description }) => (
        <SwitchRow
          key={id}
          title={name}
          subtitle={description}
          value={acceptedIds.includes(id)}
          onChange={(isAccepted) =>
            onChange(
              isAccepted ? [...acceptedIds, id] : acceptedIds.filter((otherId) => otherId !== id),
            )
          }
        />
      ))}
      {fieldState.error && (
        <Section>
          <Banner tone="danger" message={t('business:discount.tooManyCards')} />
        </Section>
      )}
    </>
  );
}
