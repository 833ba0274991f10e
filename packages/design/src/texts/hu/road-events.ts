import type * as en from '../en/road-events';

export const roadEventLabels: typeof en.roadEventLabels = {
  title: 'Közúti esemény',
  unnamedRoad: 'Névtelen út',
  parts: 'Hol és mikor',
  pendingEnd:
    'A jelzés szerint eddig tart: {{end}}. Amíg egy moderátor jóvá nem hagyja, rövidebb ideig látszik.',
  unconfirmedEnd:
    'A jelzés szerint eddig tart: {{end}}. A beküldőjének még nincs megerősített jelzése, ezért rövidebb ideig látszik, amíg más autós meg nem erősíti.',
  notFoundHint: 'A beküldője vagy egy moderátor eltávolította, esetleg hibás a link.',
};

export const roadEventFields: typeof en.roadEventFields = {
  type: 'Az esemény típusa',
  subtype: 'Milyen veszély?',
  direction: 'Érintett irány',
  speedLimit: 'Sebességhatár',
  source: 'Hivatalos forrás',
  extent: 'Érintett szakasz',
  precision: 'Helyszín',
  approximate: 'Hozzávetőleges',
  closedUntil: 'A lezárás vége',
  expiry: 'Lejárat',
  confirmations: 'Megerősítések',
  goneVotes: '„Már nincs” szavazatok',
};

export const roadEventReport: typeof en.roadEventReport = {
  unknownLimit: 'Nem tudom',
  isFixedHint: 'Ha egy moderátor jóváhagyja, a térképen marad.',
  submit: 'Jelzés küldése',
  superCameraHint: 'VÉDA-kapu, amely az övet és a sávhasználatot is figyeli.',
  otherSubtype: 'Egyéb',
  noRoad: 'Az irány megadásához tedd a jelölőt egy útra.',
  end: {
    required: {
      label: roadEventFields.closedUntil,
      hint: 'Ha még nincs megerősített jelzésed, 3 órán át látszik, hacsak valaki meg nem erősíti. 7 nap fölött moderátori jóváhagyás kell.',
    },
    optional: {
      label: 'Várható vége (nem kötelező)',
      hint: 'Ha nem adod meg, vagy amíg nincs megerősített jelzésed, 24 órán át látszik. 30 nap fölött moderátori jóváhagyás kell.',
    },
  },
  sent: 'Köszönjük a jelzést!',
  provisional: 'Köszönjük! Akkor marad fent tovább, ha más is megerősíti.',
  lostReach: 'Moderátorra vár, mert több jelzésedet is el kellett távolítani.',
  chainedReport: 'Moderátorra vár, mert az itteni másik lezárásodat senki sem erősítette meg.',
  manyClosures: 'Moderátorra vár, mert egy nap alatt sok lezárást jeleztél.',
  repeat: 'Ezt már jelezted. Csak mások erősíthetik meg.',
  corrected: 'Javítottuk a jelzésedet.',
};

export const ownRoadReport: typeof en.ownRoadReport = {
  title: 'A jelzésed',
  confirmations_zero: 'Nincs megerősítés',
  confirmations_one: '{{count}} autós megerősítette',
  confirmations_other: '{{count}} autós megerősítette',
  correct: 'Jelzés javítása',
  withdraw: 'Jelzés visszavonása',
  confirmTitle: 'Visszavonod a jelzésedet?',
  confirmMessage: 'Lekerül a térképről. Amit mások jeleztek itt, az megmarad.',
  confirm: 'Visszavonom',
};

export const roadEventVotes: typeof en.roadEventVotes = {
  question: 'Még ott van?',
  confirm: 'Ott van',
  gone: 'Már nincs',
  ownReport: 'Ezt te jelezted, így csak mások erősíthetik meg.',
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
  laneClosure: 'Sávlezárás',
  rampClosure: 'Lezárt fel- vagy lehajtó',
};

export const roadEventBadges: typeof en.roadEventBadges = {
  active: 'Aktív',
  pending: 'Küldésre vár',
  stale: 'Lehet, hogy elavult',
  planned: 'Tervezett',
  held: 'Visszatartva',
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
