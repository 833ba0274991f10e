import * as shared from '@guide/design/texts/en';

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
    ...shared.errors,
    responseSchema: 'This page is out of date. Reload it to see everything.',
  },
  problems: { ...shared.problems },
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
