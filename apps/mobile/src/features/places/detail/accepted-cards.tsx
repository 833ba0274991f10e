import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { useCardPrograms } from '../../../hooks/use-card-programs';
import { ListRow, SectionHeading } from '../../../ui';
import { CardProgramLogo } from '../card-program-logo';

export function AcceptedCards({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const programs = useCardPrograms().filter(({ id }) => place.acceptedCardProgramIds?.includes(id));
  if (programs.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('discount.acceptedCards')} />
      {programs.map((program) => (
        <ListRow
          key={program.id}
          title={program.name}
          subtitle={program.description}
          leading={<CardProgramLogo program={program} />}
        />
      ))}
    </>
  );
}
