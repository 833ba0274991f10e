import { issuedCardSchema, type CardProgram, type CardRequestDecision } from '@guide/core/club';
import { cardRequestRoutes, type ModeratedCardRequest } from '@guide/core/contracts/club';
import { CSV_MEDIA_TYPE, formatCsv } from '@guide/core/csv';
import { Alert, Anchor, Button, Group, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api';
import { useFormatter, useLanguage } from '../../../i18n/use-language';
import { ErrorAlert } from '../../../ui';
import { FormDialog, ReasonButton, SelectField, TextField } from '../form';
import {
  DialogButton,
  EmailText,
  FilterSelect,
  PagedTable,
  SearchInput,
  SectionPage,
  useAction,
  useCardPrograms,
  usePagedList,
} from '../shared';

function downloadCsv(fileName: string, csv: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([csv], { type: CSV_MEDIA_TYPE }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function RequestActions({
  request: { id, name, postalAddress, cardProgramId, version },
  programs,
}: {
  request: ModeratedCardRequest;
  programs: CardProgram[];
}) {
  const { t } = useTranslation('backOffice');
  const requestedProgram = programs.find((program) => program.id === cardProgramId) ?? programs[0];
  const sendDecision = (body: CardRequestDecision) =>
    api.request(cardRequestRoutes.decideRequest, { params: { id }, body });
  return (
    <>
      <DialogButton label={t('cardRequests.markSent')} disabled={programs.length === 0}>
        {(onClose) => (
          <FormDialog
            title={name}
            schema={issuedCardSchema}
            defaultValues={{ cardProgramId: requestedProgram?.id, cardNumber: '' }}
            submitLabel={t('cardRequests.markSent')}
            sendRequest={(card) =>
              sendDecision({ status: 'sent', ...card, expectedVersion: version })
            }
            onClose={onClose}
          >
            {(control) => (
              <>
                <Text>{postalAddress}</Text>
                <TextField
                  control={control}
                  name="cardNumber"
                  label={t('cardRequests.cardNumber')}
                  description={t('cardRequests.cardNumberHint')}
                />
                <SelectField
                  control={control}
                  name="cardProgramId"
                  label={t('cardRequests.program')}
                  labelsByValue={Object.fromEntries(
                    programs.map((program) => [program.id, program.name]),
                  )}
                />
              </>
            )}
          </FormDialog>
        )}
      </DialogButton>
      <ReasonButton
        label={t('queue.decisions.default.reject')}
        subject={name}
        sendRequest={({ reason }) => sendDecision({ status: 'rejected', reason })}
      />
    </>
  );
}

export function CardRequestsPage() {
  const { t } = useTranslation('backOffice');
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const list = usePagedList(cardRequestRoutes.listRequests);
  const { status, search } = list.filter;
  const programs = useCardPrograms().data?.programs.filter(({ isExternal }) => !isExternal);
  const fields: {
    header: string;
    getText: (request: ModeratedCardRequest) => string;
    renderCell?: (request: ModeratedCardRequest) => ReactNode;
    renderDetail?: (request: ModeratedCardRequest) => string | undefined;
  }[] = [
    { header: t('fields.name'), getText: ({ name }) => name },
    {
      header: t('cardRequests.postalAddress'),
      getText: ({ postalAddress }) => postalAddress,
      renderDetail: ({ correctedAt }) =>
        correctedAt &&
        t('cardRequests.correctedAt', { time: formatDateTime(Date.parse(correctedAt)) }),
    },
    {
      header: t('fields.email'),
      getText: ({ email }) => email,
      renderCell: ({ email }) => <EmailText email={email} />,
    },
    {
      header: t('fields.createdAt'),
      getText: ({ createdAt }) => formatDateTime(Date.parse(createdAt)),
    },
    {
      header: t('cardRequests.program'),
      getText: ({ cardProgramId }) => programs?.find(({ id }) => id === cardProgramId)?.name ?? '',
    },
  ];
  const columns = fields.map((field) => ({ renderCell: field.getText, ...field }));

  const csvExport = useAction(async () => {
    const { requests } = await api.request(cardRequestRoutes.exportRequests, {
      body: { status, search },
    });
    const rows = requests.map((request) => fields.map(({ getText }) => getText(request)));
    const csv = formatCsv([fields.map(({ header }) => header), ...rows], language);
    downloadCsv(`card-requests-${status ?? 'open'}.csv`, csv);
  }, t('cardRequests.exported'));

  return (
    <SectionPage
      title={t('cardRequests.title')}
      actions={
        <Button
          size="sm"
          leftSection={<Download size={18} />}
          disabled={list.query.isPlaceholderData || !list.query.data?.requests.length}
          loading={csvExport.isPending}
          onClick={() => csvExport.mutate()}
        >
          {t('cardRequests.export')}
        </Button>
      }
    >
      <ErrorAlert error={csvExport.error} />
      <Group>
        <SearchInput label={t('cardRequests.search')} value={search} onChange={list.updateFilter} />
        <FilterSelect
          list={list}
          name="status"
          label={t('fields.status')}
          defaultLabel={t('cardRequests.open')}
          labelsByValue={t('cardRequests.statuses', { returnObjects: true })}
        />
      </Group>
      {programs?.length === 0 && (
        <Alert color="warning">
          <Anchor
            component={Link}
            to="/back-office/card-programs"
            inherit
            c="inherit"
            underline="always"
          >
            {t('cardRequests.noProgram')}
          </Anchor>
        </Alert>
      )}
      <PagedTable
        list={list}
        emptyMessage={t('cardRequests.empty')}
        getRows={({ requests }) => requests}
        columns={
          status === 'rejected'
            ? [...columns, { header: t('fields.reason'), renderCell: ({ reason }) => reason }]
            : columns
        }
        renderActions={(request) =>
          request.status === 'requested' && (
            <RequestActions request={request} programs={programs ?? []} />
          )
        }
      />
    </SectionPage>
  );
}
