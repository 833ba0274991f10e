import { useFormatter } from '../../hooks/use-formatter';
import { FIXED_TEXT_MAX_FONT_SCALE, Text } from '../../ui';
import { formatPercent } from './place-labels';

export function DiscountFigure({ percent }: { percent: number | undefined }) {
  const formatter = useFormatter();
  if (percent === undefined) return null;
  return (
    <Text
      variant="heading"
      color="primary"
      isTabular
      maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
    >
      −{formatPercent(percent, formatter)}%
    </Text>
  );
}
