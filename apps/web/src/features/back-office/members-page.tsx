import type { User } from '@guide/core/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { Badge, Button, Checkbox, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api';
import { useFormatter } from '../../i18n/use-language';
import { SelectionBar, useSelection } from './contributors/selection';
import { UndoButton } from './contributors/undo-button';
import { ReasonButton } from './form';
import {
  ActionButton,
  ClearFilterButton,
  EmailText,
  FilterSelect,
  PagedTable,
  SearchInput,
  SectionPage,
  usePagedList,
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
  const list = usePagedList(memberRoutes.listMembers);
  const selection = useSelection(list.query.data?.members.map(({ id }) => id) ?? []);

  return (
    <SectionPage title={t('members.title')}>
      <Group>
        {list.filter.memberId ? (
          <ClearFilterButton list={list} name="memberId" label={t('members.showAll')} />
        ) : (
          <>
            <SearchInput
              label={t('members.search')}
              value={list.filter.search}
              onChange={list.updateFilter}
            />
            <FilterSelect
              list={list}
              name="status"
              label={t('fields.status')}
              labelsByValue={{ suspended: t('members.suspended') }}
            />
          </>
        )}
      </Group>
      <SelectionBar selection={selection}>
        <UndoButton group={{ memberIds: selection.selectedIds }} />
      </SelectionBar>
      <PagedTable
        list={list}
        getRows={({ members }) => members}
        renderIcon={({ id, email }) => (
          <Checkbox aria-label={email} {...selection.getCheckboxProps([id])} />
        )}
        columns={[
          {
            header: t('fields.email'),
            renderCell: ({ email }) => <EmailText email={email} />,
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
    </SectionPage>
  );
}
