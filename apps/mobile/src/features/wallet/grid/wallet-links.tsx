import type { CardContent } from '@guide/core/cards';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useCardPrograms } from '../../../hooks/use-card-programs';
import { useUser } from '../../../hooks/use-user';
import { ListRow } from '../../../ui';

export function WalletLinks({ cards }: { cards: readonly CardContent[] }) {
  const { t } = useTranslation('wallet');
  const isGuest = useUser() === null;
  const hasCards = cards.length > 0;
  const canJoinClub =
    useCardPrograms().some(({ isExternal }) => !isExternal) &&
    !cards.some(({ cardProgramId }) => cardProgramId);
  return (
    <>
      {isGuest && (
        <ListRow
          icon={hasCards ? CloudUpload : CloudDownload}
          title={t(hasCards ? 'grid.backUp' : 'grid.restore')}
          subtitle={t(hasCards ? 'grid.backUpHint' : 'grid.restoreHint')}
          onPress={() => router.push('/sign-in')}
        />
      )}
      {canJoinClub && (
        <ListRow
          icon={BadgePercent}
          title={t('request.open')}
          subtitle={t('request.openHint')}
          onPress={() => router.push('/card-request')}
        />
      )}
    </>
  );
}
