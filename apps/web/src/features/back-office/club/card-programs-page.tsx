import { CARD_COLORS } from '@guide/core/cards';
import { cardProgramContentSchema, type CardProgram } from '@guide/core/club';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { ColorSwatch } from '@mantine/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { QueryState } from '../../../ui';
import { FormDialog, PhotosInput, TextareaField, TextField, useRecordId } from '../form';
import {
  DataTable,
  DeleteButton,
  DialogButton,
  Photo,
  SectionPage,
  useCardPrograms,
} from '../shared';

function ProgramDialog({ program, onClose }: { program?: CardProgram; onClose: () => void }) {
  const { t } = useTranslation('backOffice');
  const params = { id: useRecordId(program) };
  return (
    <FormDialog
      title={program?.name ?? t('cardPrograms.create')}
      schema={cardProgramContentSchema}
      defaultValues={program ?? { name: '', description: '', color: CARD_COLORS.green }}
      sendRequest={(body) => api.request(cardProgramRoutes.saveProgram, { params, body })}
      onClose={onClose}
    >
      {(control) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('fields.name')}
            description={t('cardPrograms.nameHint')}
          />
          <TextareaField control={control} name="description" label={t('fields.description')} />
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
