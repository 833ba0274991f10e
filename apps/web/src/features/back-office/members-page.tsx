import { memberRoutes, type User } from '@guide/core/accounts';
import { Badge, Button, Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { api } from '../../api';
import { useFormatter } from '../../i18n/use-language';
import { QueryState } from '../../ui';
import { ReasonButton } from './form';
import {
  ActionButton,
  DataTable,
  FilterSelect,
  SearchInput,
  SectionPage,
  useRouteQuery,
} from './shared';

function MemberActions({ member: { id, email, role, suspensionReason } }: { member: User }) {
  const { t } = useTranslation('backOffice');
  const params = { id };
  return (
    <>
      {suspensionReason !== undefined && (
        <ActionButton
          label={t('members.reinstate')}
          sendRequest={() => api.request(memberRoutes.reinstateMember, { params })}
        />
      )}
      {suspensionReason === undefined && role !== 'moderator' && (
        <ReasonButton
          label={t('members.suspend')}
          subject={email}
          hint={t('members.suspendHint')}
          sendRequest={(body) => api.request(memberRoutes.suspendMember, { params, body })}
        />
      )}
      <Button
        component={Link}
        to={`/back-office/road-events?reporterId=${id}`}
        variant="light"
        size="sm"
      >
        {t('members.reports')}
      </Button>
    </>
  );
}

export function MembersPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate } = useFormatter();
  const [searchParams, setSearchParams] = useSearchParams();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<'suspended'>();
  const query = useRouteQuery(memberRoutes.listMembers, {
    query: { search: searchParams.get('memberId') ?? search, status },
  });

  function applySearch(changes: { search: string }): void {
    setSearch(changes.search);
    setSearchParams({}, { replace: true });
  }

  return (
    <SectionPage title={t('members.title')} description={t('members.description')}>
      <Group>
        <SearchInput label={t('members.search')} value={search} onChange={applySearch} />
        <FilterSelect
          label={t('fields.status')}
          labelsByValue={{ suspended: t('members.suspended') }}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <QueryState query={query}>
        {({ members }) => (
          <DataTable
            rows={members}
            columns={[
              {
                header: t('fields.email'),
                renderCell: ({ email }) => email,
                renderDetail: ({ displayName }) => displayName,
              },
              {
                header: t('fields.status'),
                renderCell: ({ role, suspensionReason }) =>
                  suspensionReason ? (
                    <Badge color="danger">{t('members.suspended')}</Badge>
                  ) : (
                    t(`members.roles.${role}`)
                  ),
                renderDetail: ({ suspensionReason }) => suspensionReason,
              },
              {
                header: t('members.joined'),
                renderCell: ({ createdAt }) => formatDate(Date.parse(createdAt)),
              },
            ]}
            renderActions={(member) => <MemberActions member={member} />}
          />
        )}
      </QueryState>
    </SectionPage>
  );
}
