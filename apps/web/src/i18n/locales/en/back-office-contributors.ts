import * as shared from '@guide/design/texts/en';

export const contributors = {
  unusualActivity: 'Unusual activity',
  voters: 'Voters',
  account: 'Account',
  deletedAccount: 'Deleted account {{code}}',
  joined: 'Joined {{date}}',
  aliases: 'Aliases: {{aliasCount}}',
  activity: 'Activity',
  lastWeek: 'Last 7 days',
  reports: 'Reports: {{reportCount}}',
  events: 'Events',
  selectAll: 'Select all',
  selected: '{{selectedCount}} selected',
  truncated: 'Showing {{shownCount}} of {{totalCount}}. The rest follow once these are handled.',
  accept: 'Looks fine',
  undo: 'Undo activity',
  undoHint:
    'Their votes, unapproved reports and pending submissions are withdrawn, and the events that they ended return. They see the reason.',
  shouldSuspend: 'Also suspend the accounts that still exist',
  contributions: {
    report: 'Reported it',
    confirm: shared.roadEventVotes.confirm,
    gone: shared.roadEventVotes.gone,
  },
  signals: {
    manyReports: '10 reports in an hour or 30 in a day',
    manyClosures: '5 closures in a day',
    manyGoneVotes: '10 “Gone” votes in a day',
    newAccount: 'Closures or “Gone” votes on its first day',
    heldReport: 'A report is held back',
    deletedAccount: 'Deleted soon after reporting or voting',
  },
};
