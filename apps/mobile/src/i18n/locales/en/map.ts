import * as shared from '@guide/design/texts/en';

export const map = {
  label: 'Map of places',
  nearby: 'Nearby',
  report: 'Report',
  whereTo: 'Where to?',
  currentZone: 'Parking here',
  park: 'Park',
  details: 'Details',
  driveMode: 'Drive mode',
  resumeDrive: 'Drive mode is on',
  centerOnUser: 'Show my position',
  showList: 'Show list',
  placesHere: 'Places here',
  sampleData: shared.labels.sampleData,
  offline: 'Offline',
  update: {
    required: 'Update the app',
    requiredHint:
      'This version no longer sends or receives reports and changes. Your cards, parking and stored alerts still work.',
    skippedRecords: 'Update the app to see everything',
    action: 'Update',
  },
  layers: {
    roadEvents: 'Road events',
    atm: 'ATMs',
    tobacco: 'Tobacco shops',
    pharmacy: 'Pharmacies',
    police: 'Police',
    shop: 'Shops',
    carpark: 'Car parks',
    fuel: 'Fuel',
    attraction: 'Attractions',
    cycling: 'Cycling',
  },
  location: {
    undetermined:
      'Camera alerts and parking zone detection need your location. It stays on this phone.',
    disabled:
      'Location is off on this phone, so camera alerts and parking zone detection are disabled.',
    denied: 'Location access is off, so camera alerts and parking zone detection are disabled.',
    approximate:
      'Your location is only approximate, so camera alerts and parking zone detection are disabled. Turn on precise location.',
  },
};
