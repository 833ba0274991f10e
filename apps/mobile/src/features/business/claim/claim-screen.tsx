import type { Place } from '@guide/core/places';
import { claimSchema } from '@guide/core/submissions';
import { zodResolver } from '@hookform/resolvers/zod';
import Store from 'lucide-react-native/icons/store';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormTextField, Section, Text } from '../../../ui';
import { ContributorGate } from '../../account';
import { getPlaceName, PlaceHeader } from '../../places';
import { SubmissionForm, PlaceSubmissionLoader, type OwnSubmission } from '../../submissions';

export function ClaimScreen() {
  const { t } = useTranslation('business');
  const title = t('claim.title');
  return (
    <ContributorGate title={title} icon={Store} message={t('signIn')}>
      <PlaceSubmissionLoader title={title}>
        {(place, original) => <ClaimForm place={place} original={original} />}
      </PlaceSubmissionLoader>
    </ContributorGate>
  );
}

function ClaimForm({ place, original }: { place: Place; original: OwnSubmission | null }) {
  const { t } = useTranslation(['places', 'business']);
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: {
      evidence: original?.content.type === 'claim' ? original.content.evidence : '',
    },
  });
  return (
    <SubmissionForm
      title={t('business:claim.title')}
      form={form}
      original={original}
      createDraft={({ evidence }) => ({
        content: { type: 'claim', placeId: place.id, evidence },
        title: getPlaceName(place, t),
      })}
      statusHref="/business"
    >
      <PlaceHeader place={place} />
      <Section>
        {place.hasOwner && <Banner tone="warning" message={t('business:claim.hasOwner')} />}
        <Text>{t('business:claim.introduction')}</Text>
        <FormTextField
          control={form.control}
          name="evidence"
          label={t('business:claim.evidence')}
          hint={t('business:claim.evidenceHint')}
          multiline
        />
      </Section>
    </SubmissionForm>
  );
}
