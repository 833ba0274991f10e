import type { RoadEventType } from '@guide/core/road-events';
import { SimpleGrid, type Checkbox, type Radio } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../ui';
import classes from './road-events.module.css';

/** Renders `types` as the options of the enclosing checkbox or radio group. */
export function TypeOptions({
  types,
  option: Option,
}: {
  types: readonly RoadEventType[];
  option: typeof Checkbox.Card | typeof Radio.Card;
}) {
  const { t } = useTranslation('roadEvents');
  return (
    <SimpleGrid minColWidth="9.5rem" spacing="xs" mt={4}>
      {types.map((type) => (
        <Option key={type} value={type} className={classes.typeOption}>
          <CategoryIcon kind={`event:${type}`} size={28} />
          {t(`types.${type}`)}
        </Option>
      ))}
    </SimpleGrid>
  );
}
