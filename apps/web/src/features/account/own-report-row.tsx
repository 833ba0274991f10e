import { roadEventRoutes, type PrivateReport } from '@guide/core/contracts/road-events';
import { getEventNameKey } from '@guide/core/road-events';
import { Anchor, Box, Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api';
import { useFormatter } from '../../i18n/use-language';
import { CategoryIcon, ConfirmDialog } from '../../ui';

interface OwnReportProps {
  report: PrivateReport;
  onWithdrawn: () => Promise<unknown>;
}

function ReportActions({ report, onWithdrawn }: OwnReportProps) {
  const { t } = useTranslation('roadEvents');
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useMutation({
    mutationFn: () => api.request(roadEventRoutes.withdrawReport, { params: { id: report.id } }),
    onSuccess: onWithdrawn,
  });
  return (
    <Group gap="xs" mt="xs">
      {report.status === 'active' && (
        <Button component={Link} to="/report" state={report} variant="default">
          {t('ownReport.correct')}
        </Button>
      )}
      <Button variant="default" onClick={() => setIsConfirming(true)}>
        {t('ownReport.withdraw')}
      </Button>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('ownReport.confirmTitle')}
        message={t('ownReport.confirmMessage')}
        confirmLabel={t('ownReport.confirm')}
        request={withdrawal}
        onConfirm={() => withdrawal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Group>
  );
}

export function OwnReportRow({ report, onWithdrawn }: OwnReportProps) {
  const { t } = useTranslation(['account', 'roadEvents']);
  const { formatDateTime, formatRoadName } = useFormatter();
  const {
    id,
    mergedIntoId = id,
    type,
    street,
    status,
    validFrom,
    confirmations,
    removalReason,
    holdReason,
  } = report;
  const title = [t(`roadEvents:${getEventNameKey(report)}`), formatRoadName(street)]
    .filter(Boolean)
    .join(', ');
  const isRemoved = status === 'removed';
  return (
    <Group
      gap="sm"
      pb="sm"
      wrap="nowrap"
      align="flex-start"
      style={{ borderBottom: 'var(--hairline)' }}
    >
      <CategoryIcon kind={`event:${type}`} isStale={status !== 'active'} />
      <Box miw={0}>
        {isRemoved ? (
          <Text fw={500}>{title}</Text>
        ) : (
          <Anchor component={Link} to={`/road-events/${mergedIntoId}`} fw={500}>
            {title}
          </Anchor>
        )}
        <Text size="sm" c="dimmed">
          {formatDateTime(Date.parse(validFrom))}
          {!isRemoved && ` · ${t('roadEvents:ownReport.confirmations', { count: confirmations })}`}
        </Text>
        {removalReason && (
          <Text size="sm" c="danger">
            {t('reports.removed', { reason: removalReason })}
          </Text>
        )}
        {holdReason && <Text size="sm">{t(`roadEvents:report.${holdReason}`)}</Text>}
        {(!isRemoved || holdReason) && !report.isReviewed && (
          <ReportActions report={report} onWithdrawn={onWithdrawn} />
        )}
      </Box>
    </Group>
  );
}
