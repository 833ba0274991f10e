import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, ListRow, SPACING } from '../../../ui';
import { formatFinding, type CheckResult } from './run-self-check';
import { useRemedyAction } from './use-remedy-action';

const STATUS_ICONS = {
  failed: { icon: CircleAlert, color: 'danger' },
  warning: { icon: TriangleAlert, color: 'warning' },
  unknown: { icon: Info, color: 'textMuted' },
  passed: { icon: CircleCheck, color: 'primary' },
} as const;

export function CheckRow({ result, onRemedied }: { result: CheckResult; onRemedied: () => void }) {
  const { t } = useTranslation('help');
  const action = useRemedyAction(result.remedy, onRemedied);
  const title = t(`checks.${result.name}`);
  return (
    <ListRow
      leading={
        <View style={result.code !== 'passed' && styles.icon}>
          <Icon {...STATUS_ICONS[result.status]} />
        </View>
      }
      title={title}
      subtitle={result.code === 'passed' ? undefined : formatFinding(result, t)}
    >
      {action && (
        <Button
          {...action}
          variant="secondary"
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.button}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
});
