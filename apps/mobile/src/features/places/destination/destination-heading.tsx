import { getDistanceMeters } from '@guide/core/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { SPACING, Text } from '../../../ui';
import { useSearchOrigin } from '../hooks/use-search-origin';
import type { Destination } from './destination';

/** A longer name would take more than three lines of a small phone as a `title`. */
const MAX_TITLE_LENGTH = 50;

interface DestinationHeadingProps {
  destination: Destination;
  /** Further lines below the area. */
  children?: ReactNode;
}

export function DestinationHeading({ destination, children }: DestinationHeadingProps) {
  const { formatDistance } = useFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  const { name, area, searchText } = destination;
  return (
    <View style={styles.texts}>
      <Text
        role="heading"
        aria-level={2}
        variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {name}
      </Text>
      <View style={styles.areaRow}>
        {area ? (
          <Text color="textMuted" selectable style={styles.area}>
            {area}
          </Text>
        ) : null}
        {isUserPosition && !searchText && (
          <Text weight="medium" isTabular>
            {formatDistance(getDistanceMeters(origin, destination))}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  areaRow: { flexDirection: 'row', gap: SPACING.md },
  area: { flex: 1 },
});
