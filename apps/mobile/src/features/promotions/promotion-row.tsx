import { getPromotionEndMs, type PromotionContent } from '@guide/core/promotions';
import type { ReactNode } from 'react';
import { ListRow, PromotionIcon, Text } from '../../ui';
import { DiscountFigure, useEventDateFormatter } from '../places';

interface PromotionRowProps {
  promotion: PromotionContent;
  subtitle?: string;
  /** Defaults to the category's icon. */
  leading?: ReactNode;
  /** Shown below the texts. */
  children?: ReactNode;
  onPress?: () => void;
}

export function PromotionRow({
  promotion,
  subtitle,
  leading,
  children,
  onPress,
}: PromotionRowProps) {
  const { formatLastDay } = useEventDateFormatter();
  const { title, description, category, discountPercent } = promotion;
  return (
    <ListRow
      title={title}
      leading={leading ?? <PromotionIcon category={category} />}
      trailing={<DiscountFigure percent={discountPercent} />}
      onPress={onPress}
    >
      {subtitle ? (
        <Text variant="caption" weight="medium">
          {subtitle}
        </Text>
      ) : null}
      {description ? (
        <Text variant="caption" color="textMuted" numberOfLines={onPress ? 2 : undefined}>
          {description}
        </Text>
      ) : null}
      <Text variant="caption" weight="medium" color="primary">
        {formatLastDay(getPromotionEndMs(promotion))}
      </Text>
      {children}
    </ListRow>
  );
}
