export const trip = {
  navigators: {
    waze: 'Waze',
    google: 'Google Maps',
    apple: 'Apple Maps',
    osmand: 'OsmAnd',
    organicMaps: 'Organic Maps',
    other: 'Another app',
  },
  navigate: {
    action: 'Navigate',
    choose: 'Navigate with',
    chooseHint: 'Alerts keep running behind it. You can change the app on the Account tab.',
    noApp: 'No navigation app was found on this phone.',
    alertsOff: 'You will get no alerts',
    noLocation: 'Alerts need Location switched on, and access to your precise location.',
    withoutAlerts: 'Navigate without alerts',
  },
};
