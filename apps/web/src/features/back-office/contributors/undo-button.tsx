import { contributorRoutes, type ContributorGroup } from '@guide/core/contracts/contributors';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { CheckboxField, FormDialog, TextareaField } from '../form';
import { DialogButton } from '../shared';

export function UndoButton({ group }: { group: ContributorGroup }) {
  const { t } = useTranslation('backOffice');
  const { keys = [], memberIds = [] } = group;
  const selectedCount = keys.length + memberIds.length;
  const label = t('contributors.undo');
  return (
    <DialogButton label={label} color="danger" disabled={selectedCount === 0}>
      {(onClose) => (
        <FormDialog
          title={`${label}: ${t('contributors.selected', { selectedCount })}`}
          schema={contributorRoutes.undoContributions.body}
          defaultValues={{ reason: '', shouldSuspend: true }}
          submitLabel={label}
          submitColor="danger"
          sendRequest={({ reason, shouldSuspend }) =>
            api.request(contributorRoutes.undoContributions, {
              body: { ...group, reason, shouldSuspend },
            })
          }
          onClose={onClose}
        >
          {(control) => (
            <>
              <TextareaField
                control={control}
                name="reason"
                label={t('fields.reason')}
                description={t('contributors.undoHint')}
              />
              <CheckboxField
                control={control}
                name="shouldSuspend"
                label={t('contributors.shouldSuspend')}
              />
            </>
          )}
        </FormDialog>
      )}
    </DialogButton>
  );
}
