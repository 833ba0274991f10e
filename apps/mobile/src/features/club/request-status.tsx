import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Badge,
  Banner,
  Button,
  ListRow,
  Section,
  SectionHeading,
  Text,
  useAsyncAction,
  useConfirm,
  type Tone,
} from '../../ui';
import type { OwnCardRequest } from './card-request-service';
import { useCardRequestService } from './context';

const STATUS_TONES: Record<OwnCardRequest['status'], Tone> = {
  queued: 'neutral',
  cancelling: 'neutral',
  requested: 'success',
  sent: 'success',
  rejected: 'danger',
};

export function LatestRequest({ request }: { request: OwnCardRequest }) {
  const { t } = useTranslation('club');
  const { name, postalAddress, status, reason } = request;
  const walletAction = {
    label: t('actions.openWallet'),
    onPress: () => router.dismissTo('/cards'),
  };
  return (
    <>
      <Section>
        <Banner
          tone={STATUS_TONES[status]}
          title={t(`statuses.${status}.title`)}
          message={t(`statuses.${status}.message`, { reason })}
          action={status === 'sent' ? walletAction : undefined}
        />
      </Section>
      <ListRow icon={Mail} title={name} subtitle={postalAddress} />
    </>
  );
}

export function OpenRequestActions({ requestId }: { requestId: string }) {
  const { t } = useTranslation('club');
  const service = useCardRequestService();
  const requestConfirmation = useConfirm();
  const cancelAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('cancellation.title'),
      message: t('cancellation.message'),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await service.cancelRequest(requestId);
  });
  return (
    <>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('actions.correct')}
        onPress={() => router.push('/card-request/form')}
      />
      <Button variant="dangerText" label={t('actions.cancel')} onPress={cancelAction.run} />
    </>
  );
}

export function RejectedChanges() {
  const { t } = useTranslation(['club', 'common']);
  const service = useCardRequestService();
  const discardAction = useAsyncAction(service.discardRejection);
  return useStore(service.store, (state) => state.rejections).map(
    ({ id, content, rejectionCode }) => (
      <Section key={id}>
        <Banner
          tone="danger"
          title={
            content
              ? t('rejections.content', { address: content.postalAddress })
              : t('rejections.cancellation')
          }
          message={t(`common:problems.${rejectionCode}`)}
          dismissAction={{ label: t('common:actions.close'), onPress: () => discardAction.run(id) }}
        />
      </Section>
    ),
  );
}

export function EarlierRequests({ requests }: { requests: OwnCardRequest[] }) {
  const { t } = useTranslation('club');
  const rows = requests.flatMap(({ id, name, postalAddress, status, reason }) =>
    status === 'sent' || status === 'rejected' ? (
      <ListRow key={id} title={name} subtitle={postalAddress}>
        <Badge label={t(`history.${status}`)} tone={STATUS_TONES[status]} />
        {reason !== undefined && <Text variant="caption">{reason}</Text>}
      </ListRow>
    ) : (
      []
    ),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('history.title')} />
      {rows}
    </>
  );
}
