import { CARD_COLORS } from '@guide/core/cards';
import { cardProgramContentSchema } from '@guide/core/club';
import { cardProgramRoutes, type ModeratedCardProgram } from '@guide/core/contracts/club';
import { ColorSwatch } from '@mantine/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { QueryState } from '../../../ui';
import {
  CheckboxField,
  FormDialog,
  PhotosInput,
  TextareaField,
  TextField,
  useRecordId,
  useVersionedRecord,
} from '../form';
import {
  DataTable,
  DeleteButton,
  DialogButton,
  EmptyState,
  Photo,
  SectionPage,
  useCardPrograms,
} from '../shared';

function ProgramDialog(props: { program?: ModeratedCardProgram; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const params = { id: useRecordId(props.program) };
  const [program, handleSaveError] = useVersionedRecord(props.program, async () => {
    const { programs } = await api.request(cardProgramRoutes.listPrograms, {});
    return programs.find(({ id }) => id === params.id);
  });
  // The form detects a cleared field only by its key.
  const storedValues = program && { logoPhotoId: undefined, isExternal: undefined, ...program };
  return (
    <FormDialog
      title={program?.name ?? t('cardPrograms.create')}
      schema={cardProgramContentSchema}
      defaultValues={storedValues ?? { name: '', description: '', color: CARD_COLORS.green }}
      storedValues={storedValues}
      sendRequest={(values) => {
        const body = { ...values, expectedVersion: program?.version };
        return api.request(cardProgramRoutes.saveProgram, { params, body }).catch(handleSaveError);
      }}
      onClose={props.onClose}
    >
      {(control) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('fields.name')}
            description={t('cardPrograms.nameHint')}
          />
          <TextareaField
            control={control}
            name="description"
            label={t('fields.description')}
            description={t('cardPrograms.descriptionHint')}
          />
          <CheckboxField
            control={control}
            name="isExternal"
            label={t('cardPrograms.isExternal')}
            description={t('cardPrograms.isExternalHint')}
          />
          <TextField control={control} name="color" type="color" label={t('cardPrograms.color')} />
          <Controller
            control={control}
            name="logoPhotoId"
            render={({ field }) => (
              <PhotosInput
                label={t('cardPrograms.logo')}
                photoIds={field.value ? [field.value] : []}
                maxCount={1}
                onChange={([id]) => field.onChange(id ?? null)}
              />
            )}
          />
        </>
      )}
    </FormDialog>
  );
}

export function CardProgramsPage() {
  const { t } = useTranslation('backOffice');
  return (
    <SectionPage
      title={t('cardPrograms.title')}
      description={t('cardPrograms.description')}
      actions={
        <DialogButton label={t('cardPrograms.create')} variant="filled">
          {(onClose) => <ProgramDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <QueryState query={useCardPrograms()}>
        {({ programs }) => (
          <DataTable
            rows={programs}
            emptyState={<EmptyState message={t('cardPrograms.empty')} />}
            renderIcon={({ logoPhotoId, color }) =>
              logoPhotoId ? (
                <Photo id={logoPhotoId} label={t('cardPrograms.logo')} w={36} h={36} />
              ) : (
                <ColorSwatch color={color} size={36} radius="sm" />
              )
            }
            columns={[
              {
                header: t('fields.name'),
                renderCell: ({ name }) => name,
                renderDetail: ({ description }) => description,
              },
              {
                header: t('cardPrograms.issuer'),
                renderCell: ({ isExternal }) =>
                  t(isExternal ? 'cardPrograms.external' : 'cardPrograms.own'),
              },
            ]}
            renderActions={(program) => (
              <>
                <DialogButton label={t('actions.edit')}>
                  {(onClose) => <ProgramDialog program={program} onClose={onClose} />}
                </DialogButton>
                <DeleteButton
                  name={program.name}
                  message={t('cardPrograms.deleteMessage')}
                  sendRequest={() =>
                    api.request(cardProgramRoutes.deleteProgram, { params: { id: program.id } })
                  }
                />
              </>
            )}
          />
        )}
      </QueryState>
    </SectionPage>
  );
}
