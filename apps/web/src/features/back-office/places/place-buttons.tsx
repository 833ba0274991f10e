import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ReasonButton } from '../form';
import { DialogButton, type DialogButtonProps } from '../shared';
import { EditPlaceDialog } from './place-dialog';

interface PlaceButtonProps extends Partial<Omit<DialogButtonProps, 'children'>> {
  place: Pick<Place, 'id' | 'name'>;
}

export function EditPlaceButton({
  place: { id, name },
  reportText,
  ...buttonProps
}: PlaceButtonProps & { reportText?: string }) {
  const { t } = useTranslation('backOffice');
  return (
    <DialogButton label={t('actions.edit')} {...buttonProps}>
      {(onClose) => (
        <EditPlaceDialog
          id={id}
          reportText={reportText}
          title={name || t('unnamed')}
          onClose={onClose}
        />
      )}
    </DialogButton>
  );
}

export function RemovePlaceButton({ place: { id, name }, ...buttonProps }: PlaceButtonProps) {
  const { t } = useTranslation('backOffice');
  return (
    <ReasonButton
      label={t('actions.remove')}
      subject={name || t('unnamed')}
      sendRequest={(body) =>
        api.request(placeModerationRoutes.removePlace, { params: { id }, body })
      }
      {...buttonProps}
    />
  );
}
