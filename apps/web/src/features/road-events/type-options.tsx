import { ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { SimpleGrid, type Checkbox, type Radio } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../ui';
import classes from './road-events.module.css';

/** The event types, as the options of the enclosing checkbox or radio group. */
export function TypeOptions({
  option: Option,
}: {
  option: typeof Checkbox.Card | typeof Radio.Card;
}) {
  const { t } = useTranslation('roadEvents');
  return (
    <SimpleGrid minColWidth="9.5rem" spacing="xs" mt={4}>
      {ROAD_EVENT_TYPES.map((type) => (
        <Option key={type} value={type} className={classes.typeOption}>
          <CategoryIcon kind={`event:${type}`} size={28} />
          {t(`types.${type}`)}
        </Option>
      ))}
    </SimpleGrid>
  );
}
