import * as shared from '@guide/design/texts/en';

export const common = {
  appName: shared.product.name,
  appSummary: shared.product.summary,
  navigation: {
    ...shared.navigation,
    backOffice: 'Back office',
    privacy: 'Privacy',
  },
  colorSchemes: { light: 'Light theme', dark: 'Dark theme' },
  actions: shared.actions,
  loading: shared.labels.loading,
  timeZone: 'Hungarian time.',
  validation: { tooLong: shared.labels.tooLong, dateTime: 'Enter a full date and time.' },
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
    attribution: shared.labels.attribution,
    sample: shared.labels.sampleData,
    unavailable: 'This browser cannot show the map.',
    searchSettlement: 'Search for a settlement',
    noSettlement: 'No settlement has that name.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  notFound: {
    title: 'Page not found',
    message: 'Check the address, or start from the map.',
    openMap: shared.navigation.openMap,
  },
  crash: { title: 'This page could not be shown', reload: 'Reload' },
};
