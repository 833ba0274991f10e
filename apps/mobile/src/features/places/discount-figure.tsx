import { useFormatter } from '../../hooks/use-formatter';
import { Text } from '../../ui';
import { formatPercent } from './place-labels';

export function DiscountFigure({ percent }: { percent: number | undefined }) {
  const formatter = useFormatter();
  if (percent === undefined) return null;
  return (
    <Text variant="heading" color="primary" isTabular>
      −{formatPercent(percent, formatter)}%
    </Text>
  );
}
