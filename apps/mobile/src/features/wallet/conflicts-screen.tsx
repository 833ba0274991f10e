import {
  getCardNumber,
  listChangedFields,
  type CardContent,
  type CardField,
} from '@guide/core/cards';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Badge,
  Button,
  EmptyState,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useToast,
} from '../../ui';
import { getFormatName } from './barcode/format-names';
import { CardPhoto } from './components/card-photo';
import { CardRow } from './components/card-row';
import { useWalletService } from './context';
import { getWalletErrorMessage } from './error-message';
import { useCardPhoto } from './hooks/use-card-photo';
import { useExpiryLabel } from './hooks/use-expiry-label';
import { useWalletCards } from './hooks/use-wallet-cards';
import type { CardConflict } from './service/conflict-table';
import { CARD_SIDES } from './service/write-card-edit';

export function CardConflictsScreen() {
  const { t } = useTranslation('wallet');
  const conflicts = useStore(useWalletService().store, (state) => state.conflicts);
  return (
    <Screen title={t('conflicts.title')}>
      {conflicts.map((conflict) => (
        <ConflictSection key={conflict.id} conflict={conflict} />
      ))}
      {conflicts.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('conflicts.empty')}
          action={{ label: t('card.showAll'), onPress: () => router.dismissTo('/cards') }}
        />
      )}
    </Screen>
  );
}

function ConflictSection({ conflict }: { conflict: CardConflict }) {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const currentCard = useWalletCards().find(({ id }) => id === conflict.cardId);
  const resolveAction = useAsyncAction(wallet.resolveConflict, (error) =>
    getWalletErrorMessage(t, error),
  );
  const showToast = useToast();
  const undoAction = useAsyncAction(wallet.undoDiscard);
  const discardAction = useAsyncAction(async () => {
    await wallet.resolveConflict(conflict.id, 'discard');
    showToast({
      message: t('conflicts.discarded', { name: conflict.content.name }),
      action: { label: t('common:actions.undo'), onPress: undoAction.run },
    });
  });
  const differingFields = currentCard ? listChangedFields(conflict.content, currentCard) : [];
  const fields = differingFields.filter((field) => conflict.fields.includes(field));
  const fieldNames = fields.map((field) => t(`conflicts.fields.${field}`));
  return (
    <>
      <Section title={conflict.content.name}>
        <Text color="textMuted">{t(currentCard ? 'conflicts.edited' : 'conflicts.deleted')}</Text>
        {fieldNames.length > 0 && (
          <Text>{t('conflicts.differences', { names: fieldNames.join(', ') })}</Text>
        )}
      </Section>
      <VersionRow label={t('conflicts.ownVersion')} card={conflict.content} fields={fields} />
      {currentCard && (
        <VersionRow label={t('conflicts.currentVersion')} card={currentCard} fields={fields} />
      )}
      <Section>
        <Button
          label={t('conflicts.restore')}
          onPress={() => resolveAction.run(conflict.id, 'restore')}
        />
        {currentCard && (
          <Button
            variant="secondary"
            label={t('conflicts.duplicate')}
            onPress={() => resolveAction.run(conflict.id, 'duplicate')}
          />
        )}
        <Button variant="dangerText" label={t('conflicts.discard')} onPress={discardAction.run} />
      </Section>
    </>
  );
}

function VersionPhoto({ label, photoId }: { label: string; photoId?: string }) {
  const photoBase64 = useCardPhoto(photoId);
  if (photoBase64 === null) return null;
  return (
    <Section>
      <CardPhoto label={label} photoBase64={photoBase64} />
    </Section>
  );
}

interface VersionRowProps {
  label: string;
  card: CardContent;
  /** The fields in which the two versions differ. */
  fields: CardField[];
}

function VersionRow({ label, card, fields }: VersionRowProps) {
  const { t } = useTranslation('wallet');
  const expiry = useExpiryLabel(card);
  const details = [
    getCardNumber({ ...card, printedNumber: undefined }),
    getFormatName(t, card.barcodeFormat),
    card.isFavorite && t('grid.favorite'),
    expiry?.label,
    card.note,
  ];
  return (
    <>
      <CardRow
        card={card}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Badge label={label} />}
      />
      {CARD_SIDES.filter(({ idKey }) => fields.includes(idKey)).map(({ side, idKey }) => (
        <VersionPhoto key={side} label={t(`card.photos.${side}`)} photoId={card[idKey]} />
      ))}
    </>
  );
}
