import type { PlaceCategory } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { CategoryIcon, ListRow } from '../../../ui';
import { openCategory } from '../place-routes';

export function CategoryRow({ category }: { category: PlaceCategory }) {
  const { t } = useTranslation('places');
  return (
    <ListRow
      title={t(`categories.${category}.plural`)}
      leading={<CategoryIcon kind={`place:${category}`} />}
      onPress={() => openCategory(category)}
    />
  );
}
