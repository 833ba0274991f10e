import * as shared from '@guide/design/texts/en';

export const account = {
  email: shared.signIn.email,
  signIn: {
    ...shared.signIn,
    prompt: 'Sign in to report events, vote, or export or delete your account.',
    emailHint: 'We send you a code. There is no password, and no separate registration.',
    invalidEmail: 'Enter a valid e-mail address.',
    consent:
      'By signing in you accept the <terms>terms of use</terms>. See <privacy>what we store</privacy>.',
    codeSent: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    invalidCode: shared.signIn.malformedCode,
    codeResent: 'We sent a new code.',
    changeEmail: 'Change address',
  },
  profile: {
    ...shared.profile,
    signedInAs: 'Signed in as {{email}}',
    language: 'Language of notifications',
    saved: 'Your profile is saved.',
  },
  reports: {
    title: 'My reports',
    empty: 'You have not reported anything yet.',
    removed: 'Removed: {{reason}}',
  },
  data: {
    title: 'My data',
    description: 'Download everything that we store about you, or delete it for good.',
    export: shared.profile.exportData,
    delete: shared.deletion.action,
    confirmTitle: shared.deletion.question,
    confirmMessage:
      'Your cards, private photos, vehicles, parking history, card requests and preferences are deleted, and every device is signed out. Your road reports stay, without your name and notes. This cannot be undone.',
    confirm: shared.deletion.confirm,
    deleted: shared.deletion.done,
  },
};
