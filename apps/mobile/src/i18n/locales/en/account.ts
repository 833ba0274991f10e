import * as shared from '@guide/design/texts/en';

export const account = {
  guestTitle: 'Help other drivers',
  guestIntroduction:
    'With an account you can report road events, and your cards follow you to a new phone.',
  sections: { driving: 'Driving', app: 'App', community: 'Community', data: 'Data and privacy' },
  vehicles: 'Vehicles',
  parkingHistory: 'Parking history',
  cardRequest: 'Request a discount card',
  profile: shared.profile.title,
  displayName: shared.profile.displayName,
  displayNameHint: shared.profile.displayNameHint,
  addDisplayName: 'Add a display name',
  suspended: 'Your account is suspended',
  suspendedHint: 'You cannot send anything until the suspension is lifted.\nReason: {{reason}}',
  language: { title: 'Language', device: 'System' },
  terms: shared.navigation.terms,
  privacy: 'Privacy notice',
  exportData: shared.profile.exportData,
  sampleData: 'This version contains fictional sample data.',
  signIn: {
    ...shared.signIn,
    title: shared.actions.signIn,
    required: 'Sign in to continue',
    emailHeading: 'No password needed',
    introduction: 'We will e-mail you a code. If you are new here, this creates your account.',
    expired: 'Your session has ended. Sign in again to see your cards.',
    invalidEmail: 'Enter an address such as name@example.com.',
    consent: 'By signing in you accept the terms of use.',
    codeHeading: 'Check your inbox',
    codeSent: 'We sent a 6-digit code to:',
    codeHint: 'It is valid for 10 minutes. If you cannot find it, look in your spam folder.',
    codeResent: 'A new code is on its way.',
    changeEmail: 'Use another address',
  },
  signOut: {
    action: shared.profile.signOut,
    question: 'Sign out?',
    consequence: 'Your cards are hidden until you sign in again. Active parking continues.',
    unsent_one:
      '{{count}} change has not been sent yet, such as a card, a report or a notification setting. It takes effect only when you sign in on this phone again.',
    unsent_other:
      '{{count}} changes have not been sent yet, such as cards, reports or notification settings. They take effect only when you sign in on this phone again.',
  },
  deletion: {
    ...shared.deletion,
    consequence:
      'Your cards, vehicles, parking history and preferences are deleted for good. Your road reports remain without your name. Export your data first if you want to keep it.',
  },
};
