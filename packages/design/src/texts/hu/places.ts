import type * as en from '../en/places';

export const placeLabels: typeof en.placeLabels = {
  places: 'Helyek',
  shops: 'Üzletek',
  promotions: 'Akciók',
};

export const placeCategories: typeof en.placeCategories = {
  atm: 'Bankautomata',
  tobacco: 'Dohánybolt',
  pharmacy: 'Gyógyszertár',
  police: 'Rendőrség',
  shop: 'Üzlet',
  carpark: 'Parkoló',
  fuel: 'Benzinkút',
  attraction: 'Látnivaló',
  cycling: 'Kerékpáros hely',
};

export const eventKinds: typeof en.eventKinds = {
  attraction: 'Program',
  cycling: 'Kerékpáros program',
  org_notice: 'Kerékpáros közlemény',
};

export const submissionTypes: typeof en.submissionTypes = {
  place: 'Hely',
  event: 'Program',
  listing: 'Új üzlet',
  promotion: 'Akció',
  tariff: 'Parkolási díj',
  wrongInfo: 'Hibás adat',
  fixedCamera: 'Telepített traffipax',
  longClosure: 'Tartós korlátozás',
};

export const statuses: typeof en.statuses = {
  live: 'Nyilvános',
  rejected: 'Elutasítva',
  removed: 'Eltávolítva',
};

export const promotionCategories: typeof en.promotionCategories = {
  fashion: 'Divat',
  groceries: 'Élelmiszer',
  dining: 'Vendéglátás',
  health: 'Egészség és szépség',
  home: 'Otthon és kert',
  electronics: 'Elektronika',
  sport: 'Sport',
  automotive: 'Autó',
  leisure: 'Szabadidő',
  services: 'Szolgáltatások',
};
