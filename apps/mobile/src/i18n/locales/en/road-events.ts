import * as shared from '@guide/design/texts/en';

export const roadEvents = {
  types: shared.roadEventTypes,
  subtypes: shared.roadEventSubtypes,
  badges: shared.roadEventBadges,
  directions: shared.directions,
  fields: {
    ...shared.roadEventFields,
    location: shared.fields.location,
    start: 'Starts',
    reported: 'Reported',
    added: 'Added to the map',
    lastConfirmed: 'Latest: {{age}}',
  },
  report: {
    ...shared.roadEventReport,
    title: 'Report',
    signIn: 'As a member you can warn other drivers of cameras, checks, accidents and closures.',
    type: shared.roadEventFields.type,
    directionHint: 'Choose the way the cars travel on the map.',
    closureHint: 'Over 7 days needs a moderator’s approval.',
    isFixed: shared.submissionTypes.fixedCamera,
    note: shared.fields.optionalNote,
    publicNoteHint: 'Everyone can read it.',
    privateNoteHint: 'Only moderators can read it.',
    missing: {
      type: 'Choose what you saw.',
      position: 'Move the pin to where it is.',
      endTime: 'Choose when the closure ends.',
    },
    queued: 'Saved. It will be sent when you are online.',
    queuedUntilUpdate: 'Saved. It will be sent after you update the app.',
    duplicate: 'Already on the map. Your report confirms it.',
  },
  rejections: {
    title: 'Report not accepted: {{type}}',
    limitReached: 'You can send 10 reports an hour. The rest will be sent later.',
  },
  detail: { ...shared.roadEventLabels, share: 'Share' },
  votes: {
    ...shared.roadEventVotes,
    ownVote: 'Your vote: {{vote}}',
    rejected: 'Your vote was not accepted.',
  },
};
