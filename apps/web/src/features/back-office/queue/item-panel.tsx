import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { getDistanceMeters } from '@guide/core/geo';
import { isAdvertisingAllowed } from '@guide/core/places';
import { Alert, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { MapMarker } from '../../../map';
import { CategoryIcon } from '../../../ui';
import classes from '../back-office.module.css';
import { HeadingArrow, MapFocus, MapFrame, MemberLink, MemberText } from '../shared';
import { ItemActions } from './item-actions';
import { ItemAttributes } from './item-attributes';
import { getItemPin } from './item-pin';

function findWarning({ content, place }: QueueItem) {
  if (!place) return undefined;
  if (!place.isLive) return 'notLive';
  if (content.type === 'claim' && place.hasOwner) return 'hasOwner';
  const removesAdvertisingBan =
    content.type === 'revision' &&
    !isAdvertisingAllowed(place.category) &&
    isAdvertisingAllowed(content.listing.category);
  return removesAdvertisingBan ? 'removesAdvertisingBan' : undefined;
}

function ItemMap({ item }: { item: QueueItem }) {
  const { place, roadEvent } = item;
  const pin = getItemPin(item);
  if (!pin) return null;
  return (
    <MapFrame initialCenter={pin.position}>
      <MapFocus key={item.id} position={pin.position} />
      {place && getDistanceMeters(place, pin.position) > 0 && (
        <MapMarker position={place}>
          <CategoryIcon kind={`place:${place.category}`} isStale />
        </MapMarker>
      )}
      {roadEvent?.heading !== undefined && (
        <HeadingArrow position={roadEvent} headingDegrees={roadEvent.heading} />
      )}
      <MapMarker position={pin.position} isRaised>
        <CategoryIcon kind={pin.kind} />
      </MapMarker>
    </MapFrame>
  );
}

export function ItemPanel({ item }: { item: QueueItem }) {
  const { t } = useTranslation('backOffice');
  const { formatDateTime } = useFormatter();
  const { content, author } = item;
  const warning = findWarning(item);
  return (
    <Stack component="section" aria-label={t('queue.selectedItem')}>
      <div>
        <Title order={2} aria-live="polite">
          {item.title || t('unnamed')}
        </Title>
        <Text size="sm" c="dimmed">
          {t(`queue.types.${content.type}`)} · {formatDateTime(Date.parse(item.createdAt))}
          {author && (
            <>
              {' '}
              · <MemberLink member={author} />
            </>
          )}
        </Text>
      </div>
      <ItemActions key={item.id} item={item} />
      {warning && <Alert color="warning">{t(`queue.warnings.${warning}`)}</Alert>}
      {content.type === 'claim' && (
        <MemberText label={t('fields.evidence')} text={content.evidence} />
      )}
      {content.type === 'wrongInfo' && (
        <MemberText label={t('fields.message')} text={content.message} />
      )}
      <div className={classes.itemDetails}>
        <div>
          <ItemAttributes item={item} />
        </div>
        <ItemMap item={item} />
      </div>
    </Stack>
  );
}
