import { getPromotionEndMs, type PromotionContent } from '@guide/core/promotions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { ListRow, Text } from '../../ui';
import { formatPercent } from '../places';
import { PromotionKey } from './promotion-key';

interface PromotionRowProps {
  promotion: PromotionContent;
  subtitle?: string;
  /** Replaces the symbol of the category. */
  leading?: ReactNode;
  /** Shown below the texts. */
  badge?: ReactNode;
  /** A control at the end of a row that has no `onPress`. */
  action?: ReactNode;
  onPress?: () => void;
}

export function PromotionRow({
  promotion,
  subtitle,
  leading,
  badge,
  action,
  onPress,
}: PromotionRowProps) {
  const { t } = useTranslation('promotions');
  const formatter = useFormatter();
  const { title, description, category, discountPercent } = promotion;
  return (
    <ListRow
      title={title}
      leading={leading ?? <PromotionKey category={category} />}
      trailing={
        <View style={styles.trailing}>
          {discountPercent !== undefined && (
            <Text variant="heading" color="primary" isTabular>
              −{formatPercent(discountPercent, formatter)}%
            </Text>
          )}
          {action}
        </View>
      }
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
        {t('validTo', { date: formatter.formatDate(getPromotionEndMs(promotion) - 1) })}
      </Text>
      {badge}
    </ListRow>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'center' } });
