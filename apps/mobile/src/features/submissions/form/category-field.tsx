import type { PlaceCategory } from '@guide/core/places';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../ui';

/** Binds `category` of the enclosing form. Offers `categories` and its initial value, each once. */
export function CategoryField({ categories }: { categories: readonly PlaceCategory[] }) {
  const { t } = useTranslation(['submissions', 'places']);
  const { field, formState } = useController<{ category: PlaceCategory }>({ name: 'category' });
  const initialCategory = formState.defaultValues?.category ?? field.value;
  return (
    <ChipField
      label={t('form.category')}
      options={[...new Set([...categories, initialCategory])].map((category) => ({
        value: category,
        label: t(`places:categories.${category}.singular`),
        legendKind: `place:${category}`,
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
