import { contributorRoutes, type Contributor } from '@guide/core/contracts/contributors';
import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { ActionButton, DataTable, MemberLink } from '../shared';
import { SelectionBar, useSelection } from './selection';
import { UndoButton } from './undo-button';

/** Enough of a random key to tell deleted accounts apart. */
const KEY_PREFIX_LENGTH = 6;

interface ContributorTableProps {
  contributors: Contributor[];
  totalCount: number;
  /** Called when a link to the road events is followed. */
  onNavigate?: () => void;
}

export function ContributorTable({ contributors, totalCount, onNavigate }: ContributorTableProps) {
  const { t } = useTranslation('backOffice');
  const { formatDate, formatDateTime } = useFormatter();
  const selection = useSelection(contributors.map(({ key }) => key));
  const keys = selection.selectedIds;
  const isAnyFlagged = contributors.some(
    ({ key, signals }) => keys.includes(key) && signals.length > 0,
  );

  const formatName = ({ key, members }: Contributor) =>
    members[0]?.email ??
    t('contributors.deletedAccount', { code: key.slice(0, KEY_PREFIX_LENGTH) });

  const formatAccountDetails = ({ members: [member, ...aliases] }: Contributor) =>
    [
      member && t('contributors.joined', { date: formatDate(Date.parse(member.createdAt)) }),
      aliases.length > 0 && t('contributors.aliases', { aliasCount: aliases.length }),
      member?.suspensionReason && t('members.suspended'),
    ]
      .filter(Boolean)
      .join(' · ');

  const formatSignals = ({ signals }: Contributor) =>
    signals.map((signal) => t(`contributors.signals.${signal}`)).join(' · ');

  return (
    <Stack gap="xs">
      <SelectionBar selection={selection}>
        {isAnyFlagged && (
          <ActionButton
            label={t('contributors.accept')}
            sendRequest={() => api.request(contributorRoutes.acceptActivity, { body: { keys } })}
          />
        )}
        <UndoButton group={{ keys }} />
      </SelectionBar>
      <DataTable
        rows={contributors}
        renderIcon={(row) => (
          <Checkbox aria-label={formatName(row)} {...selection.getCheckboxProps([row.key])} />
        )}
        columns={[
          {
            header: t('contributors.account'),
            renderCell: (row) =>
              row.members[0] ? <MemberLink member={row.members[0]} /> : formatName(row),
            renderDetail: formatAccountDetails,
          },
          {
            header: t('contributors.activity'),
            renderCell: ({ contribution, ...row }) =>
              contribution
                ? `${t(`contributors.contributions.${contribution.type}`)} · ${formatDateTime(Date.parse(contribution.time))}`
                : formatSignals(row),
            renderDetail: (row) => row.contribution && formatSignals(row),
          },
          {
            header: t('contributors.lastWeek'),
            renderCell: ({ reportCount }) => t('contributors.reports', { reportCount }),
            renderDetail: ({ confirmationCount: confirmations, goneVoteCount: goneVotes }) =>
              t('roadEvents.votes', { confirmations, goneVotes }),
          },
        ]}
        renderActions={({ key }) => (
          <Button
            component={Link}
            to={`/back-office/road-events?contributorKey=${key}`}
            variant="light"
            size="sm"
            onClick={onNavigate}
          >
            {t('contributors.events')}
          </Button>
        )}
      />
      {totalCount > contributors.length && (
        <Text size="sm" c="dimmed">
          {t('contributors.truncated', { shownCount: contributors.length, totalCount })}
        </Text>
      )}
    </Stack>
  );
}
