import * as shared from '@guide/design/texts/hu';
import type { discover as en } from '../en/discover';

export const discover: typeof en = {
  title: 'Felfedezés',
  nearby: 'A közelben',
  capitalNote: 'Amíg nem tudjuk, hol vagy, Budapestet mutatjuk.',
  events: 'Programok',
  sights: 'Érdemes megnézni',
  showAll: 'Összes',
  carParks: {
    cheapest: 'Ár szerint',
  },
  attraction: { feed: 'Programok', places: 'Látnivalók', showPlaces: 'Látnivalók mutatása' },
  cycling: {
    feed: 'Programok, hírek',
    places: shared.placeLabels.places,
    showPlaces: 'Kerékpáros helyek mutatása',
  },
  feed: {
    notices: 'Közlemények',
    ongoing: 'Most zajlik',
    upcoming: 'Közelgő',
    distant: 'Távolabb',
    empty: 'Nincs közelgő program',
  },
};
