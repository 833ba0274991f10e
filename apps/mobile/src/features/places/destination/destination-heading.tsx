import { getDistanceMeters } from '@guide/core/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { SPACING, Text } from '../../../ui';
import { useSearchOrigin } from '../hooks/use-search-origin';
import type { Destination } from './destination';

interface DestinationHeadingProps {
  destination: Destination;
  /** Further lines below the area. */
  children?: ReactNode;
}

export function DestinationHeading({ destination, children }: DestinationHeadingProps) {
  const { formatDistance } = useFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  return (
    <View style={styles.texts}>
      <View style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {destination.name}
        </Text>
        {isUserPosition && !destination.searchText && (
          <Text variant="heading" weight="medium" color="textMuted" isTabular>
            {formatDistance(getDistanceMeters(origin, destination))}
          </Text>
        )}
      </View>
      {destination.area ? (
        <Text color="textMuted" selectable>
          {destination.area}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1 },
});
