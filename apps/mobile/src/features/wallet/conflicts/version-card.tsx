import { getCardNumber, type CardContent, type CardField } from '@guide/core/cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Button, createThemedStyles, Field, RADIUS, SPACING, Text } from '../../../ui';
import { getFormatName } from '../barcode/format-names';
import { CardPhoto } from '../components/card-photo';
import { useCardPhoto } from '../hooks/use-card-photo';

type ContentField = Exclude<CardField, 'existence'>;

interface VersionCardProps {
  title: string;
  card: CardContent;
  fields: readonly ContentField[];
  onKeep: () => void;
}

/** One side of a conflict, with the values that it has in `fields`. */
export function VersionCard({ title, card, fields, onKeep }: VersionCardProps) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text weight="bold">{title}</Text>
      {fields.map((field) => (
        <Field key={field} label={t(`conflicts.fields.${field}`)}>
          <FieldValue card={card} field={field} />
        </Field>
      ))}
      <Button
        variant="secondary"
        label={t('conflicts.keep')}
        accessibilityLabel={`${t('conflicts.keep')}: ${title}`}
        onPress={onKeep}
      />
    </View>
  );
}

function FieldValue({ card, field }: { card: CardContent; field: ContentField }) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const photoBase64 = useCardPhoto(
    field === 'photoId' || field === 'backPhotoId' ? card[field] : undefined,
  );
  if (photoBase64 !== null)
    return <CardPhoto label={t(`conflicts.fields.${field}`)} photoBase64={photoBase64} />;
  if (field === 'color') return <View style={[styles.swatch, { backgroundColor: card.color }]} />;

  function formatValue(): string | undefined {
    switch (field) {
      case 'name':
      case 'note':
        return card[field];
      case 'barcode':
        return [
          getCardNumber({ ...card, printedNumber: undefined }),
          card.printedNumber,
          getFormatName(t, card.barcodeFormat),
        ]
          .filter(Boolean)
          .join(' · ');
      case 'expiryDate':
        return card.expiryDate && formatDate(Date.parse(card.expiryDate));
      case 'photoId':
      case 'backPhotoId':
        return card[field] && t('card.missingPhoto');
      default:
        return t(card[field] ? 'conflicts.values.yes' : 'conflicts.values.no');
    }
  }

  return <Text>{formatValue() || t('conflicts.values.none')}</Text>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  swatch: { width: 56, height: 36, borderRadius: RADIUS.control },
}));
