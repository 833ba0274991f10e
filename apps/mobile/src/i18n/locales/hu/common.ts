import * as shared from '@guide/design/texts/hu';
import type { common as en } from '../en/common';

export const common: typeof en = {
  tabs: {
    map: shared.navigation.map,
    parking: 'Parkolás',
    cards: 'Kártyák',
    discover: 'Felfedezés',
    account: shared.navigation.account,
  },
  actions: {
    ...shared.actions,
    turnOnLocation: 'Helymeghatározás bekapcsolása',
    allowLocation: 'Helyhozzáférés engedélyezése',
    back: 'Vissza',
    clear: 'Mező törlése',
    done: 'Kész',
    openSettings: 'Beállítások megnyitása',
    undo: 'Visszavonás',
  },
  states: {
    loading: shared.labels.loading,
    offline: 'Nincs kapcsolat',
    failed: 'Hiba történt',
    outdated: 'Nem sikerült frissíteni. Lehet, hogy elavult adatokat látsz.',
  },
  problems: shared.problems,
  errors: {
    ...shared.errors,
    responseSchema:
      'Nem sikerült betölteni az adatokat. Frissítsd az alkalmazást, és próbáld újra.',
    storageFull: 'Megtelt a telefon tárhelye. Szabadíts fel helyet, és próbáld újra.',
    screen: 'Ezt a képernyőt nem sikerült megjeleníteni. A kártyáid és a parkolásod megmaradtak.',
  },
  validation: {
    required: 'Töltsd ki ezt a mezőt.',
    tooShort: 'Ez túl rövid.',
    tooLong: shared.labels.tooLong,
    invalid: 'Ellenőrizd, jól írtad-e be.',
  },
  discard: {
    ...shared.discard,
    message: 'Amit beírtál, még nincs elmentve.',
    cancel: 'Folytatom',
  },
  dateTime: {
    choose: 'Válassz',
    day: 'Nap',
    hour: 'Óra',
    minute: 'Perc',
    previousMonth: 'Előző hónap',
    nextMonth: 'Következő hónap',
    previousYear: 'Előző év',
    nextYear: 'Következő év',
    invalidTime: '00:00 és 23:59 közötti időt adj meg.',
    tooEarly: 'Ennél későbbi időpontot válassz: {{limit}}.',
  },
  photo: {
    take: 'Fotózás',
    choose: 'Galéria',
    denied: 'Engedélyezd a kamerát.',
  },
  map: {
    attribution: shared.labels.attribution,
    unavailable: 'A térkép nem érhető el.',
    pickerHint: 'Húzd a térképet, vagy koppints a helyszínre.',
    useMyPosition: 'Ahol most vagyok',
  },
  notFound: {
    title: 'Nem található',
    message: 'Ez a link hibás vagy elavult',
    openMap: shared.navigation.openMap,
  },
};
