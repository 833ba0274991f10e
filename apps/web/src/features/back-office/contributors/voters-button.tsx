import { contributorRoutes } from '@guide/core/contracts/contributors';
import { Modal, type ButtonProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../ui';
import { DialogButton, useRouteQuery } from '../shared';
import { ContributorTable } from './contributor-table';

interface VotersProps {
  eventId: string;
  /** The name of the event. */
  subject: string;
}

function VotersDialog({ eventId, subject, onClose }: VotersProps & { onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const query = useRouteQuery(contributorRoutes.listEventContributors, { params: { id: eventId } });
  // Escape reaches every open dialog, and must not discard the reason in the one above this.
  const closeIfTopmost = () => document.querySelectorAll('[role="dialog"]').length < 2 && onClose();
  return (
    <Modal
      opened
      size="64rem"
      title={`${t('contributors.voters')}: ${subject}`}
      closeButtonProps={{ 'aria-label': t('actions.close'), size: 'xl' }}
      onClose={closeIfTopmost}
    >
      <QueryState query={query}>
        {(list) => <ContributorTable {...list} onNavigate={onClose} />}
      </QueryState>
    </Modal>
  );
}

/** Opens the list of an event's reporters and voters. */
export function VotersButton({ size = 'sm', ...props }: VotersProps & Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation('backOffice');
  return (
    <DialogButton label={t('contributors.voters')} size={size}>
      {(onClose) => <VotersDialog {...props} onClose={onClose} />}
    </DialogButton>
  );
}
