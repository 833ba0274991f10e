import * as shared from '@guide/design/texts/hu';
import type { common as en } from '../en/common';

export const common: typeof en = {
  appName: 'Traffi Kalauz',
  navigation: {
    map: 'Térkép',
    account: 'Fiók',
    backOffice: 'Moderálás',
    privacy: 'Adatvédelem',
    terms: 'Felhasználási feltételek',
  },
  colorSchemes: { light: 'Világos téma', dark: 'Sötét téma' },
  actions: { cancel: 'Mégse', retry: 'Újra', save: 'Mentés', signIn: 'Bejelentkezés' },
  loading: 'Betöltés',
  timeZone: 'Budapesti idő szerint.',
  validation: { tooLong: 'Ez túl hosszú.', dateTime: 'Add meg a teljes dátumot és az időt.' },
  errors: {
    ...shared.errors,
    responseSchema: 'Ez az oldal elavult. Töltsd újra, hogy mindent láss.',
  },
  problems: { ...shared.problems },
  discard: { title: 'Elhagyod az oldalt?', message: 'Amit beírtál, elvész.', confirm: 'Elhagyom' },
  map: {
    attribution: '© OpenStreetMap-közreműködők',
    sample: 'Mintaadatok',
    unavailable: 'Ez a böngésző nem tudja megjeleníteni a térképet.',
    searchSettlement: 'Település keresése',
    noSettlement: 'Nincs ilyen nevű település.',
    zoomIn: 'Nagyítás',
    zoomOut: 'Kicsinyítés',
  },
  notFound: {
    title: 'Az oldal nem található',
    message: 'Ellenőrizd a címet, vagy indulj a térképről.',
    openMap: 'Térkép megnyitása',
  },
  crash: { title: 'Ezt az oldalt nem sikerült megjeleníteni', reload: 'Újratöltés' },
};
