import type * as en from '../en/common';

export const product: typeof en.product = {
  name: 'Traffi Kalauz',
  summary:
    'Szól a traffipaxok és a balesetek előtt, a Waze mellett is, és segít az SMS-parkolásban. Reklám és regisztráció nélkül, offline is.',
};

export const actions: typeof en.actions = {
  cancel: 'Mégse',
  close: 'Bezárás',
  delete: 'Törlés',
  edit: 'Szerkesztés',
  retry: 'Újrapróbálom',
  save: 'Mentés',
  signIn: 'Belépés',
};

export const discard: typeof en.discard = {
  title: 'Elveted a módosításokat?',
  confirm: 'Elvetés',
};

export const navigation: typeof en.navigation = {
  map: 'Térkép',
  account: 'Fiók',
  terms: 'Felhasználási feltételek',
  openMap: 'Térkép megnyitása',
};

export const labels: typeof en.labels = {
  loading: 'Betöltés',
  tooLong: 'Ez túl hosszú.',
  attribution: '© OpenStreetMap-közreműködők',
  sampleData: 'Mintaadatok',
  chooseFile: 'Fájl kiválasztása',
  perHour: '{{price}}/óra',
};

export const fields: typeof en.fields = {
  name: 'Név',
  category: 'Kategória',
  location: 'Helyszín',
  address: 'Cím',
  phone: 'Telefon',
  website: 'Weboldal',
  email: 'E-mail',
  hours: 'Nyitvatartás',
  discount: 'Kedvezmény',
  acceptedCards: 'Elfogadott kártyák',
  tariff: 'Díj',
  note: 'Megjegyzés',
  optionalNote: 'Megjegyzés (nem kötelező)',
  cardNumber: 'Kártyaszám',
  postalAddress: 'Postacím',
};

export const zones: typeof en.zones = {
  title: 'Parkolási zónák',
  code: 'Zónakód',
  city: 'Település',
  smsNumber: 'SMS-szám',
  paidPeriods: 'Fizetős időszak',
};
