export const account = {
  email: 'E-mail address',
  signIn: {
    prompt: 'Sign in to report events, vote, or export or delete your account.',
    emailHint: 'We send you a code. There is no password, and no separate registration.',
    invalidEmail: 'Enter a valid e-mail address.',
    sendCode: 'Send code',
    consent:
      'By signing in you accept the <terms>terms of use</terms>. See <privacy>what we store</privacy>.',
    codeSent: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    code: 'Sign-in code',
    invalidCode: 'Enter all the digits from the e-mail.',
    resendCode: 'Send a new code',
    codeResent: 'We sent a new code.',
    changeEmail: 'Change address',
  },
  profile: {
    title: 'Profile',
    signedInAs: 'Signed in as {{email}}',
    displayName: 'Display name',
    displayNameHint: 'Only moderators see it.',
    language: 'Language of notifications',
    saved: 'Your profile is saved.',
    signOut: 'Sign out',
  },
  reports: {
    title: 'My reports',
    empty: 'You have not reported anything yet.',
    removed: 'Removed: {{reason}}',
  },
  data: {
    title: 'My data',
    description: 'Download everything that we store about you, or delete it for good.',
    export: 'Export my data',
    delete: 'Delete account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your cards, private photos, vehicles, parking history, card requests and preferences are deleted, and every device is signed out. Your road reports stay, without your name and notes. This cannot be undone.',
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted.',
  },
};
