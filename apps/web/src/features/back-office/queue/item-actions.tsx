import {
  moderationRoutes,
  type Decision,
  type QueueItem,
} from '@guide/core/contracts/moderation-queue';
import { isGoneReview } from '@guide/core/submissions';
import { Button, Group, Stack } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ErrorAlert } from '../../../ui';
import classes from '../back-office.module.css';
import { VotersButton } from '../contributors/voters-button';
import { ReasonButton } from '../form';
import { EditPlaceButton, RemovePlaceButton } from '../places/place-buttons';
import { CameraDialog } from '../road-events/camera-dialog';
import { DialogButton, useAction, useShortcut } from '../shared';
import { SHORTCUT_KEYS } from './shortcut-keys';

/** Exceeds the double-click interval, so that the second click cannot approve the next item. */
const MIN_DISPLAY_DURATION_MS = 500;

function useHasBeenDisplayed(version: string): boolean {
  const [displayedVersion, setDisplayedVersion] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDisplayedVersion(version), MIN_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return displayedVersion === version;
}

export function ItemActions({ item }: { item: QueueItem }) {
  const { id, version, content, title, author, place, roadEvent } = item;
  const { t } = useTranslation('backOffice');
  const subject = title || t('unnamed');
  const isReport = content.type === 'wrongInfo';
  const translationKey =
    content.type === 'wrongInfo' || isGoneReview(content.type) ? content.type : 'default';
  const isApprovalDestructive = isGoneReview(content.type);
  const sendDecision = (body: Decision) =>
    api.request(moderationRoutes.decideItem, { params: { id }, body });
  const approval = useAction(
    () => sendDecision({ status: 'approved', expectedVersion: version }),
    t(`queue.decisions.${translationKey}.approved`, { subject }),
  );
  const isApprovable = isReport || place?.isLive !== false;
  const isReady = useHasBeenDisplayed(version) && isApprovable && !approval.isPending;
  const approveItem = () => isReady && approval.mutate();
  useShortcut(SHORTCUT_KEYS.approve, approveItem);

  return (
    <Stack gap="xs" className={classes.itemActions}>
      <Group gap="xs">
        <Button
          color={isApprovalDestructive ? 'danger' : 'primary'}
          aria-keyshortcuts={SHORTCUT_KEYS.approve}
          aria-disabled={!isReady}
          disabled={!isApprovable}
          loading={approval.isPending}
          onClick={approveItem}
        >
          {t(`queue.decisions.${translationKey}.approve`)}
        </Button>
        <ReasonButton
          label={t(`queue.decisions.${translationKey}.reject`)}
          subject={subject}
          size="md"
          color={isApprovalDestructive ? 'primary' : 'danger'}
          shortcutKey={SHORTCUT_KEYS.reject}
          hint={author ? undefined : t('fields.auditReasonHint')}
          suggestions={
            author &&
            Object.values(t('queue.commonReasons', { lng: author.language, returnObjects: true }))
          }
          successMessage={t(`queue.decisions.${translationKey}.rejected`, { subject })}
          sendRequest={({ reason }) => sendDecision({ status: 'rejected', reason })}
        />
        {isReport && place?.isLive && (
          <>
            <EditPlaceButton
              place={place}
              reportText={content.message}
              size="md"
              shortcutKey={SHORTCUT_KEYS.edit}
            />
            <RemovePlaceButton place={place} label={t('queue.removePlace')} size="md" />
          </>
        )}
        {roadEvent?.isFixed && (
          <DialogButton label={t('actions.edit')} size="md" shortcutKey={SHORTCUT_KEYS.edit}>
            {(onClose) => <CameraDialog camera={roadEvent} onClose={onClose} />}
          </DialogButton>
        )}
        {roadEvent && <VotersButton eventId={roadEvent.id} subject={subject} size="md" />}
      </Group>
      <ErrorAlert error={approval.error} />
    </Stack>
  );
}
