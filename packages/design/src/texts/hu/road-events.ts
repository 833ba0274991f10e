import type * as en from '../en/road-events';

export const roadEventLabels: typeof en.roadEventLabels = {
  title: 'Közúti esemény',
  unnamedRoad: 'Névtelen út',
};

export const roadEventFields: typeof en.roadEventFields = {
  type: 'Az esemény típusa',
  direction: 'Érintett forgalom',
  speedLimit: 'Sebességhatár',
  closedUntil: 'A lezárás vége',
  expiry: 'Eddig látható',
  confirmations: 'Megerősítések',
  goneVotes: '„Már nincs” szavazatok',
};

export const roadEventReport: typeof en.roadEventReport = {
  unknownLimit: 'Nem tudom',
  isFixedHint: 'Moderátori jóváhagyás után a térképen marad.',
  submit: 'Bejelentés küldése',
  sent: 'Köszönjük a bejelentést!',
};

export const roadEventVotes: typeof en.roadEventVotes = {
  question: 'Még ott van?',
  confirm: 'Ott van',
  gone: 'Már nincs',
  ownReport: 'Ezt te jelentetted be, így csak mások erősíthetik meg.',
};

export const roadEventTypes: typeof en.roadEventTypes = {
  speedcam: 'Traffipax',
  superSpeedcam: 'Szupertraffipax',
  police: 'Rendőri ellenőrzés',
  authorityCheck: 'Hatósági ellenőrzés',
  accident: 'Baleset',
  closure: 'Útlezárás',
  roadworks: 'Útépítés',
  congestion: 'Torlódás',
  hazard: 'Veszély',
};

export const roadEventSubtypes: typeof en.roadEventSubtypes = {
  averageSpeed: 'Átlagsebesség-mérő',
  redLight: 'Piroslámpa-kamera',
  speedAndRedLight: 'Traffipax és piroslámpa-kamera',
  pothole: 'Kátyú',
  object: 'Tárgy az úton',
  stoppedVehicle: 'Álló jármű',
  animal: 'Állat az úton',
  ice: 'Jeges út',
};

export const roadEventBadges: typeof en.roadEventBadges = {
  active: 'Aktív',
  pending: 'Küldésre vár',
  stale: 'Lehet, hogy elavult',
  planned: 'Tervezett',
  ended: 'Véget ért',
  fixed: 'Telepített',
  mobile: 'Mobil',
};

export const directions: typeof en.directions = {
  both: 'Mindkét irány',
  north: 'Észak felé',
  northEast: 'Északkelet felé',
  east: 'Kelet felé',
  southEast: 'Délkelet felé',
  south: 'Dél felé',
  southWest: 'Délnyugat felé',
  west: 'Nyugat felé',
  northWest: 'Északnyugat felé',
};
