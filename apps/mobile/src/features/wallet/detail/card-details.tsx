import { listPhotoIds, type BarcodeFormat } from '@guide/core/cards';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  FIXED_TEXT_MAX_FONT_SCALE,
  MaxFontScaleContext,
  Section,
  SPACING,
  Text,
  TOUCH_TARGET,
} from '../../../ui';
import { CardFace } from '../components/card-face';
import { CardPhoto } from '../components/card-photo';
import { useCardPhoto } from '../hooks/use-card-photo';
import { useSyncBadge } from '../hooks/use-sync-badge';
import type { WalletCard } from '../service/card-table';
import { CARD_SIDES } from '../service/write-card-edit';
import { EnlargedBarcode } from './enlarged-barcode';

/** A square symbol already has its largest size. */
const FIXED_SIZE_FORMATS: BarcodeFormat[] = ['qr', 'aztec', 'datamatrix', 'other'];

export function CardDetails({ card }: { card: WalletCard }) {
  const { t } = useTranslation('wallet');
  const syncBadge = useSyncBadge(card.id);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const hasPhotos = listPhotoIds(card).length > 0;
  // Without a drawn barcode, the till scans the photo.
  const arePhotosOnFace = hasPhotos && card.barcodeFormat === 'other';
  const photos = CARD_SIDES.map(({ side, idKey }) => (
    <StoredPhoto key={side} label={t(`card.photos.${side}`)} photoId={card[idKey]} />
  ));
  return (
    <>
      <CardFace card={card} size="full" photos={arePhotosOnFace && photos} />
      <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
        <View style={styles.statusRow}>
          <View>
            <Badge {...syncBadge} />
          </View>
          {!FIXED_SIZE_FORMATS.includes(card.barcodeFormat) && (
            <Button
              variant="text"
              icon={Maximize}
              label={t('card.enlarge')}
              onPress={() => setIsEnlarged(true)}
            />
          )}
        </View>
      </MaxFontScaleContext>
      {card.note !== '' && (
        <Section title={t('card.note')}>
          <Text selectable>{card.note}</Text>
        </Section>
      )}
      {hasPhotos && !arePhotosOnFace && (
        <Section title={t('card.photoTitle')}>
          <Text variant="caption" color="textMuted">
            {t('card.photoHint')}
          </Text>
          {photos}
        </Section>
      )}
      {isEnlarged && <EnlargedBarcode card={card} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

function StoredPhoto({ label, photoId }: { label: string; photoId?: string }) {
  const { t } = useTranslation('wallet');
  const photoBase64 = useCardPhoto(photoId);
  if (photoId === undefined) return null;
  if (photoBase64 === null) return <Banner message={t('card.missingPhoto')} />;
  return <CardPhoto label={label} photoBase64={photoBase64} isFullWidth />;
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET.regular,
    paddingLeft: SPACING.lg,
  },
});
