import type { VoteType } from '@guide/core/road-events';
import Check from 'lucide-react-native/icons/check';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SPACING } from '../../../ui';

const VOTE_OPTIONS = [
  { voteType: 'confirm', icon: ThumbsUp },
  { voteType: 'gone', icon: ThumbsDown },
] as const;

interface VoteButtonsProps {
  selectedVote?: VoteType | null;
  disabledVote?: VoteType;
  omittedVote?: VoteType;
  size?: 'drive';
  onVote: (voteType: VoteType) => void;
}

export function VoteButtons({
  selectedVote,
  disabledVote,
  omittedVote,
  size,
  onVote,
}: VoteButtonsProps) {
  const { t } = useTranslation('roadEvents');
  return (
    <View style={styles.row}>
      {VOTE_OPTIONS.filter(({ voteType }) => voteType !== omittedVote).map(({ voteType, icon }) => (
        <Button
          key={voteType}
          label={t(`votes.${voteType}`)}
          icon={voteType === selectedVote ? Check : icon}
          variant={voteType === selectedVote ? 'primary' : 'secondary'}
          size={size}
          isDisabled={voteType === disabledVote}
          onPress={() => onVote(voteType)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
