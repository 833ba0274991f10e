import * as shared from '@guide/design/texts/en';

export const discover = {
  title: 'Discover',
  nearby: 'Nearby',
  capitalNote: 'Until we know where you are, we show Budapest.',
  events: 'What’s on',
  sights: 'Worth a visit',
  showAll: 'See all',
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
    distant: 'Further away',
    empty: 'No upcoming events',
  },
};
