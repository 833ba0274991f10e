import { memberRoutes, type User } from '@guide/core/accounts';
import { Badge, Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api';
import { useFormatter } from '../../i18n/use-language';
import { QueryState } from '../../ui';
import { ReasonButton } from './form';
import {
  ActionButton,
  ClearFilterButton,
  DataTable,
  FilterSelect,
  Pager,
  SearchInput,
  SectionPage,
  useListFilter,
  useRouteQuery,
} from './shared';

function MemberActions({ member: { id, email, role, suspensionReason } }: { member: User }) {
  const { t } = useTranslation('backOffice');
  const params = { id };
  return (
    <>
      {role === 'business' && (
        <Button component={Link} to={`/back-office/places?ownerId=${id}`} variant="light" size="sm">
          {t('members.shops')}
        </Button>
      )}
      <Button
        component={Link}
        to={`/back-office/road-events?reporterId=${id}`}
        variant="light"
        size="sm"
      >
        {t('members.reports')}
      </Button>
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
    </>
  );
}

export function MembersPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate } = useFormatter();
  const [filter, updateFilter] = useListFilter(memberRoutes.listMembers);
  const query = useRouteQuery(memberRoutes.listMembers, { query: filter });

  return (
    <SectionPage title={t('members.title')}>
      <Group>
        <SearchInput
          label={t('members.search')}
          value={filter.search}
          onChange={({ search }) => updateFilter({ search, memberId: undefined })}
        />
        <FilterSelect
          label={t('fields.status')}
          labelsByValue={{ suspended: t('members.suspended') }}
          value={filter.status}
          onChange={(status) => updateFilter({ status, memberId: undefined })}
        />
        {filter.memberId && (
          <ClearFilterButton
            label={t('members.showAll')}
            onClick={() => updateFilter({ memberId: undefined })}
          />
        )}
      </Group>
      <QueryState query={query}>
        {({ members, totalCount }) => (
          <>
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
            <Pager
              offset={filter.offset}
              rowCount={members.length}
              totalCount={totalCount}
              onChange={updateFilter}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}
