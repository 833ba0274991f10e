import { getDistanceMeters } from '@guide/core/geo';
import { moderationRoutes, type Decision, type QueueItem } from '@guide/core/moderation';
import { Alert, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { MapMarker } from '../../../map';
import { ErrorAlert, LegendKey } from '../../../ui';
import { ReasonButton } from '../form';
import { PlaceDialog } from '../places/place-dialog';
import { CameraDialog } from '../road-events/camera-dialog';
import {
  DialogButton,
  HeadingArrow,
  MapFocus,
  MapFrame,
  MemberLink,
  useAction,
  useShortcut,
} from '../shared';
import { ItemFacts } from './item-facts';
import { getItemPin } from './item-pin';
import { SHORTCUT_KEYS } from './shortcut-keys';

function ItemActions({ item: { id, content, title, place, roadEvent } }: { item: QueueItem }) {
  const { t } = useTranslation('backOffice');
  const subject = title || t('unnamed');
  const wording =
    content.type === 'wrongInfo' || content.type === 'goneCamera' ? content.type : 'default';
  const sendDecision = (body: Decision) =>
    api.request(moderationRoutes.decideItem, { params: { id }, body });
  const approval = useAction(
    () => sendDecision({ status: 'approved' }),
    t('queue.approved', { subject }),
  );
  const approveItem = () => approval.isPending || approval.mutate();
  useShortcut(SHORTCUT_KEYS.approve, approveItem);

  return (
    <>
      <Group gap="xs">
        <Button
          aria-keyshortcuts={SHORTCUT_KEYS.approve}
          loading={approval.isPending}
          onClick={approveItem}
        >
          {t(`queue.decisions.${wording}.approve`)}
        </Button>
        <ReasonButton
          label={t(`queue.decisions.${wording}.reject`)}
          subject={subject}
          size="md"
          shortcutKey={SHORTCUT_KEYS.reject}
          sendRequest={({ reason }) => sendDecision({ status: 'rejected', reason })}
        />
        {content.type === 'wrongInfo' && place && (
          <DialogButton label={t('actions.edit')} size="md" shortcutKey={SHORTCUT_KEYS.edit}>
            {(onClose) => <PlaceDialog title={subject} place={place} onClose={onClose} />}
          </DialogButton>
        )}
        {roadEvent?.isFixed && (
          <DialogButton label={t('actions.edit')} size="md" shortcutKey={SHORTCUT_KEYS.edit}>
            {(onClose) => <CameraDialog camera={roadEvent} onClose={onClose} />}
          </DialogButton>
        )}
      </Group>
      <ErrorAlert error={approval.error} />
    </>
  );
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
          <LegendKey kind={`place:${place.category}`} isStale />
        </MapMarker>
      )}
      {roadEvent?.heading !== undefined && (
        <HeadingArrow position={roadEvent} headingDegrees={roadEvent.heading} />
      )}
      <MapMarker position={pin.position} isRaised>
        <LegendKey kind={pin.kind} />
      </MapMarker>
    </MapFrame>
  );
}

export function ItemPanel({ item }: { item: QueueItem }) {
  const { t } = useTranslation('backOffice');
  const { formatDateTime } = useFormatter();
  const { content, author, place } = item;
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
      {content.type === 'claim' && place?.hasOwner && (
        <Alert color="warning">{t('queue.hasOwner')}</Alert>
      )}
      <ItemFacts item={item} />
      <ItemMap item={item} />
    </Stack>
  );
}
