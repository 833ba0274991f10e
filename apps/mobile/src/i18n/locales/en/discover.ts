import * as shared from '@guide/design/texts/en';

export const discover = {
  title: 'Discover',
  nearby: 'Nearby',
  leisure: 'Out and about',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  carParks: {
    cheapest: 'By price',
  },
  attraction: { feed: 'Events', places: 'Sights', showPlaces: 'Show sights' },
  cycling: {
    feed: 'Events and notices',
    places: shared.placeLabels.places,
    showPlaces: 'Show cycling places',
  },
  feed: {
    notices: 'Notices',
    ongoing: 'On now',
    upcoming: 'Coming up',
    empty: 'No upcoming events',
  },
};
