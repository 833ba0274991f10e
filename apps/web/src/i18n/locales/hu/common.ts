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
    network: 'A szerver nem érhető el. Ellenőrizd a kapcsolatot, és próbáld újra.',
    unknown: 'Ez nem sikerült. Próbáld újra.',
  },
  problems: {
    'account-suspended': 'A fiókodat felfüggesztettük.',
    'event-not-active': 'Ez az esemény nem aktív, ezért nem lehet rá szavazni.',
    forbidden: 'Ehhez nincs jogosultságod.',
    'invalid-code': 'A kód hibás vagy lejárt. Ellenőrizd, vagy kérj újat.',
    'invalid-period': 'Ellenőrizd az esemény kezdetét és végét.',
    'mail-unavailable':
      'Nem sikerült elküldeni az e-mailt. Ellenőrizd a címet, vagy próbáld újra pár perc múlva.',
    'not-found': 'Ez már nem érhető el.',
    'outside-coverage': 'Ez a hely kívül esik a lefedett területen.',
    'rate-limited': 'Túl sok próbálkozás. Próbáld újra később.',
    'report-limit-reached': 'Óránként 10 bejelentést küldhetsz. Próbáld újra később.',
    unauthorized: 'A munkameneted lejárt. Bejelentkezés után próbáld újra.',
  },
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
