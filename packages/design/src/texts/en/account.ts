export const profile = {
  title: 'Profile',
  displayName: 'Display name',
  displayNameHint: 'Only moderators see it.',
  signOut: 'Sign out',
  exportData: 'Export my data',
};

export const signIn = {
  email: 'E-mail address',
  sendCode: 'Send code',
  code: 'Sign-in code',
  malformedCode: 'Enter all the digits from the e-mail.',
  resendCode: 'Send a new code',
};

export const deletion = {
  action: 'Delete account',
  question: 'Delete your account?',
  confirm: 'Delete for good',
  done: 'Your account has been deleted.',
};
