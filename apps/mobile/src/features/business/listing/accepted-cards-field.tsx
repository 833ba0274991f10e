import type { CardProgram } from '@guide/core/club';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Section, SectionHeading, SwitchRow, toggleItem } from '../../../ui';
import { CardProgramLogo } from '../../places';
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
      {programs.map((program) => (
        <SwitchRow
          key={program.id}
          title={program.name}
          subtitle={program.description}
          leading={<CardProgramLogo program={program} />}
          value={acceptedIds.includes(program.id)}
          onChange={() => onChange(toggleItem(acceptedIds, program.id))}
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
