import * as shared from '@guide/design/texts/en';

export const submissions = {
  title: 'My submissions',
  signIn: 'As a member you can follow the places, events and road reports that you send.',
  sections: { moderated: 'Sent for review', roadReports: 'Road reports' },
  empty: {
    title: 'Nothing sent yet',
    message: 'The places, events and road reports that you send appear here with their status.',
  },
  types: {
    ...shared.submissionTypes,
    revision: 'Shop changes',
    claim: 'Ownership claim',
    goneCamera: 'Camera gone',
  },
  statuses: {
    queued: 'Waiting to send',
    uploadRejected: 'Not sent',
    pending: 'Pending',
    approved: 'Approved',
    rejected: shared.statuses.rejected,
    removed: shared.statuses.removed,
  },
  statusHints: {
    queued: 'Saved on this phone. It is sent as soon as the server can be reached.',
    pending: 'Only you and the moderators can see this. We will notify you of the decision.',
    liveReport: 'Your report has already been published. Approval keeps it on the map for longer.',
  },
  reason: 'Reason: {{reason}}',
  actions: { correct: 'Correct and resend', open: 'View public page', withdraw: 'Withdraw' },
  withdrawal: {
    title: 'Delete this submission?',
    message: 'What you entered cannot be restored.',
  },
  form: {
    name: shared.fields.name,
    category: shared.fields.category,
    description: 'Description (optional)',
    location: shared.fields.location,
    pin: 'Position on the map',
    pinRequired: 'Move the map until the pin marks the spot.',
    pinStreet: 'The pin is near {{street}}.',
    addressHint: 'Town, street and number',
    invalid: 'Check the marked fields.',
    submit: 'Send for review',
  },
  proposal: {
    title: 'Add place or event',
    signIn: 'As a member you can add a place or an event that is missing.',
    type: 'What are you adding?',
    kinds: { attraction: 'Culture and leisure', cycling: 'Cycling' },
    address: 'Address (optional)',
    start: 'Starts',
    end: 'Ends',
    startRequired: 'Choose when it starts.',
    endInvalid: 'Choose an end that is after the start and has not passed.',
  },
};
