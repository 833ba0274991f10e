import { listPlaceCategories, PLACE_CATEGORIES, placeCategorySchema } from '@guide/core/places';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { FormTextField, Section, SegmentedControl } from '../../../ui';
import { ContributorGate } from '../../account';
import { CategoryField } from '../form/category-field';
import { LocationFields, useInitialPin } from '../form/location-fields';
import { SubmissionForm } from '../form/submission-form';
import { SubmissionLoader } from '../form/submission-loader';
import type { OwnSubmission } from '../own-submission';
import { EventFields } from './event-fields';
import { createProposalFormSchema, createProposalFormValues } from './proposal-form-values';

/** Every category, starting with those that members add most. */
const CATEGORIES = [
  ...listPlaceCategories(({ group }) => group === 'leisure'),
  ...PLACE_CATEGORIES,
];

export function ProposalScreen() {
  const { t } = useTranslation('submissions');
  return (
    <ContributorGate title={t('proposal.title')} icon={MapPinPlus} message={t('proposal.signIn')}>
      <SubmissionLoader title={t('proposal.title')}>
        {(original) => <ProposalForm original={original} />}
      </SubmissionLoader>
    </ContributorGate>
  );
}

function ProposalForm({ original }: { original: OwnSubmission | null }) {
  const { t } = useTranslation('submissions');
  const initialCategory = placeCategorySchema
    .catch('attraction')
    .parse(useLocalSearchParams().category);
  const timeMs = useCurrentTimeMs();
  const initialPin = useInitialPin();
  const form = useForm({
    resolver: zodResolver(createProposalFormSchema(timeMs)),
    defaultValues: createProposalFormValues(initialCategory, initialPin, original?.content),
  });
  const { control } = form;
  const [type, category, kind] = useWatch({ control, name: ['type', 'category', 'kind'] });

  return (
    <SubmissionForm
      title={t(original ? 'proposal.editTitle' : 'proposal.title')}
      form={form}
      original={original}
      createDraft={(content) => ({ content, title: form.getValues('name') })}
      statusHref="/submissions"
    >
      <Section>
        <SegmentedControl
          label={t('proposal.type')}
          options={[
            { value: 'place', label: t('types.place') },
            { value: 'event', label: t('types.event') },
          ]}
          value={type}
          onChange={(nextType) => {
            form.setValue('type', nextType);
            form.clearErrors(['startAt', 'endAt']);
          }}
        />
        <FormTextField control={control} name="name" label={t('form.name')} />
        {type === 'place' ? (
          <CategoryField categories={CATEGORIES} />
        ) : (
          <EventFields timeMs={timeMs} />
        )}
        <FormTextField
          control={control}
          name="description"
          label={t('form.description')}
          multiline
        />
      </Section>
      <LocationFields
        category={type === 'place' ? category : kind}
        addressLabel={t('proposal.address')}
      />
    </SubmissionForm>
  );
}
