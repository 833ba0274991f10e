import type { RoadEventType } from '@guide/core/road-events';
import type { Checkbox, Radio } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../ui';
import classes from './road-events.module.css';

/** Renders `types` as the options of the enclosing checkbox or radio group. */
export function TypeOptions({
  types,
  option: Option,
  layout,
}: {
  types: readonly RoadEventType[];
  option: typeof Checkbox.Card | typeof Radio.Card;
  layout: 'grid' | 'chips';
}) {
  const { t } = useTranslation('roadEvents');
  return (
    <div className={layout === 'grid' ? classes.typeGrid : classes.typeChips}>
      {types.map((type) => (
        <Option key={type} value={type} className={classes.typeOption}>
          <CategoryIcon kind={`event:${type}`} size={28} />
          {t(`types.${type}`)}
        </Option>
      ))}
    </div>
  );
}
