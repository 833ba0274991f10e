export const common = {
  appName: 'Traffic Guide',
  navigation: {
    map: 'Map',
    account: 'Account',
    backOffice: 'Back office',
    privacy: 'Privacy',
    terms: 'Terms of use',
  },
  colorSchemes: { light: 'Light theme', dark: 'Dark theme' },
  actions: { cancel: 'Cancel', retry: 'Retry', save: 'Save', signIn: 'Sign in' },
  loading: 'Loading',
  timeZone: 'Budapest time.',
  validation: { tooLong: 'This is too long.', dateTime: 'Enter a full date and time.' },
  errors: {
    network: 'The server cannot be reached. Check your connection and try again.',
    unknown: 'That did not work. Please try again.',
  },
  /** By the `code` of the server's problem document. */
  problems: {
    'account-suspended': 'Your account is suspended.',
    'event-not-active': 'This event is not active, so it takes no votes.',
    forbidden: 'Your account is not allowed to do this.',
    'invalid-code': 'This code is wrong or has expired. Check it, or ask for a new one.',
    'invalid-period': 'Check the start and the end of the event.',
    'mail-unavailable':
      'We could not send the e-mail. Check the address, or try again in a few minutes.',
    'not-found': 'This is no longer available.',
    'outside-coverage': 'This spot is outside the area that we cover.',
    'rate-limited': 'Too many attempts. Try again later.',
    'report-limit-reached': 'You can send 10 reports an hour. Try again later.',
    unauthorized: 'You were signed out. Once you are signed in, try again.',
  },
  discard: {
    title: 'Leave this page?',
    message: 'What you entered will be lost.',
    confirm: 'Leave',
  },
  map: {
    attribution: '© OpenStreetMap contributors',
    sample: 'Sample data',
    unavailable: 'This browser cannot show the map.',
    searchSettlement: 'Search for a settlement',
    noSettlement: 'No settlement has that name.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  notFound: {
    title: 'Page not found',
    message: 'Check the address, or start from the map.',
    openMap: 'Open the map',
  },
  crash: { title: 'This page could not be shown', reload: 'Reload' },
};
