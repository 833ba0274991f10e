import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../../hooks/use-user';
import type { Tone } from '../../../ui';
import { useWalletService } from '../context';

const SYNC_BADGES = {
  local: { icon: CloudOff, tone: 'neutral' },
  pending: { icon: CloudUpload, tone: 'neutral' },
  synced: { icon: CloudCheck, tone: 'success' },
  conflict: { icon: TriangleAlert, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'danger' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

function useSyncState(cardId: string): keyof typeof SYNC_BADGES {
  const wallet = useWalletService();
  const isGuest = useUser() === null;
  const hasConflict = useStore(wallet.store, ({ conflicts }) =>
    conflicts.some((conflict) => conflict.cardId === cardId),
  );
  const upload = useStore(wallet.uploads, ({ entries }) => entries.find(({ id }) => id === cardId));
  if (isGuest) return 'local';
  if (hasConflict) return 'conflict';
  if (!upload) return 'synced';
  return upload.rejectionCode === null ? 'pending' : 'rejected';
}

export function useSyncBadge(cardId: string) {
  const { t } = useTranslation('wallet');
  const syncState = useSyncState(cardId);
  return { ...SYNC_BADGES[syncState], label: t(`syncStates.${syncState}`) };
}
