import type { trip as en } from '../en/trip';

export const trip: typeof en = {
  navigators: {
    waze: 'Waze',
    google: 'Google Térkép',
    apple: 'Apple Térképek',
    osmand: 'OsmAnd',
    organicMaps: 'Organic Maps',
    other: 'Másik alkalmazás',
  },
  navigate: {
    action: 'Navigálás',
    choose: 'Mivel navigálsz?',
    chooseHint: 'A figyelmeztetések közben is szólnak. A Fiók lapon később másikat választhatsz.',
    noApp: 'Nincs navigációs alkalmazás a telefonon.',
    alertsOff: 'Nem kapsz figyelmeztetést',
    noLocation:
      'Ehhez be kell kapcsolnod a helymeghatározást, és pontos helyhozzáférést kell adnod.',
    withoutAlerts: 'Navigálás figyelmeztetés nélkül',
  },
};
