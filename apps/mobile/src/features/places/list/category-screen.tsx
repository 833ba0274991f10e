import { placeCategorySchema } from '@guide/core/places';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui';
import { CategoryList } from './category-list';

export function CategoryScreen() {
  const { t } = useTranslation('places');
  const { data: category } = placeCategorySchema.safeParse(useLocalSearchParams().category);
  if (!category) return <Redirect href="/discover" />;
  return (
    <Screen title={t(`categories.${category}.plural`)} isScrollable={false}>
      <CategoryList key={category} category={category} />
    </Screen>
  );
}
