import { PROMOTION_CATEGORIES, type PromotionContent } from '@guide/core/promotions';
import { formatLocalDate, fromLocalTimeMs } from '@guide/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { ChipField, DateTimeField, FormTextField, Section } from '../../../ui';
import { ContributorGate } from '../../account';
import { PlaceHeader, usePlace } from '../../places';
import { SubmissionForm, SubmissionLoader, type OwnSubmission } from '../../submissions';
import { getShopHref } from '../business-paths';
import { PercentField } from '../percent-field';
import { convertPercentToText, type WithPercentText } from '../percent-text';
import { createPromotionFormSchema } from './promotion-form-schema';

/** The category decides who is notified, so it has no default. */
const EMPTY_VALUES = { title: '', description: '', discountPercent: '', validTo: '' };

export function PromotionScreen() {
  const { t } = useTranslation('business');
  return (
    <ContributorGate title={t('promotion.title')} icon={Tag} message={t('signIn')}>
      <SubmissionLoader title={t('promotion.title')}>
        {(original) => <PromotionForm original={original} />}
      </SubmissionLoader>
    </ContributorGate>
  );
}

function PromotionForm({ original }: { original: OwnSubmission | null }) {
  const { t } = useTranslation(['business', 'promotions', 'submissions']);
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const { data: place } = usePlace(placeId);
  const timeMs = useCurrentTimeMs();
  const form = useForm<WithPercentText<PromotionContent>, unknown, PromotionContent>({
    resolver: zodResolver(createPromotionFormSchema(timeMs)),
    defaultValues:
      original?.content.type === 'promotion'
        ? convertPercentToText(original.content.promotion)
        : EMPTY_VALUES,
  });
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const validTo = useController({ control, name: 'validTo' });

  return (
    <SubmissionForm
      title={t(original ? 'promotion.title' : 'promotion.create')}
      form={form}
      original={original}
      createDraft={(promotion) => ({
        content: { type: 'promotion', placeId, promotion },
        title: promotion.title,
      })}
      statusHref={getShopHref(placeId)}
    >
      {place && <PlaceHeader place={place} />}
      <Section>
        <FormTextField
          control={control}
          name="title"
          label={t('promotion.headline')}
          hint={t('promotion.headlineHint')}
        />
        <ChipField
          label={t('submissions:form.category')}
          hint={t('promotion.categoryHint')}
          error={category.fieldState.error && t('promotion.categoryRequired')}
          options={PROMOTION_CATEGORIES.map((value) => ({
            value,
            label: t(`promotions:categories.${value}`),
          }))}
          value={category.field.value}
          onChange={category.field.onChange}
        />
        <DateTimeField
          mode="date"
          label={t('promotion.validTo')}
          error={validTo.fieldState.error && t('promotion.validToRequired')}
          valueMs={validTo.field.value ? fromLocalTimeMs(Date.parse(validTo.field.value)) : null}
          minMs={timeMs}
          onChange={(dayStartMs) => validTo.field.onChange(formatLocalDate(dayStartMs))}
        />
        <PercentField />
        <FormTextField
          control={control}
          name="description"
          label={t('promotion.terms')}
          multiline
        />
      </Section>
    </SubmissionForm>
  );
}
