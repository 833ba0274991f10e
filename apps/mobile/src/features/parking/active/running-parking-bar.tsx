import { formatPlate, type ParkingSession } from '@guide/core/parking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import {
  Badge,
  Button,
  createThemedStyles,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  Text,
} from '../../../ui';
import { getStopPath, PARKING_PATH } from '../parking-paths';
import { useUnresolvedSession } from '../use-parking-state';
import { useQuoteFormatter } from '../use-quote-formatter';
import { useSessionStatus } from './use-session-status';

/** Shows an unresolved session on the home screen. */
export function RunningParkingBar() {
  const session = useUnresolvedSession();
  return session && <SessionBar session={session} />;
}

function SessionBar({ session }: { session: ParkingSession }) {
  const { t } = useTranslation('parking');
  const { formatDuration } = useFormatter();
  const formatQuote = useQuoteFormatter();
  const styles = useStyles();
  const { name, tone, elapsedMs, costEstimate, isUpperBound } = useSessionStatus(session);
  const cost = formatQuote({ cost: costEstimate, isUpperBound }, session.isTariffCurrent);
  return (
    <View style={[styles.bar, tone === 'danger' && styles.dangerBar]}>
      <Pressable
        role="button"
        onPress={() => router.navigate(PARKING_PATH)}
        style={({ pressed }) => [styles.link, pressed && PRESSED_STYLE]}
      >
        <Text weight="bold" isTabular style={styles.headline}>
          {name === 'failed' ? t('failed.title') : `${formatDuration(elapsedMs)} · ${cost}`}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatPlate(session.plate)}
        </Text>
        <Badge label={t(`status.${name}`)} tone={tone} />
      </Pressable>
      {session.state === 'active' && (
        <Button
          label={t('active.stopShort')}
          variant="dangerText"
          onPress={() => router.navigate(getStopPath(session.id))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  dangerBar: { borderColor: colors.danger },
  link: {
    flex: 1,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  headline: { width: '100%' },
}));
