import * as shared from '@guide/design/texts/hu';
import type { map as en } from '../en/map';

export const map: typeof en = {
  label: 'Helyek térképe',
  nearby: 'A közelben',
  report: 'Jelzés',
  whereTo: 'Hová mész?',
  currentZone: 'Parkolás ezen a helyen',
  park: 'Parkolok',
  details: 'Részletek',
  driveMode: 'Vezetési mód',
  resumeDrive: 'Vezetés aktív',
  centerOnUser: 'Jelenlegi helyzetem mutatása',
  showList: 'Lista',
  placesHere: 'Helyek ezen a ponton',
  sampleData: shared.labels.sampleData,
  offline: 'Nincs kapcsolat',
  update: {
    required: 'Frissítsd az alkalmazást',
    requiredHint:
      'Ez a verzió már nem küld és nem fogad bejelentéseket és módosításokat. A kártyáid, a parkolás és a tárolt figyelmeztetések továbbra is működnek.',
    skippedRecords: 'Frissítsd az appot, hogy mindent láss',
    action: 'Frissítés',
  },
  layers: {
    roadEvents: 'Útinfó',
    atm: 'ATM',
    tobacco: 'Dohánybolt',
    pharmacy: 'Gyógyszertár',
    police: 'Rendőrség',
    shop: 'Üzlet',
    carpark: 'Parkoló',
    fuel: 'Benzinkút',
    attraction: 'Látnivaló',
    cycling: 'Kerékpár',
  },
  location: {
    undetermined:
      'A traffipaxjelzéshez és a parkolási zóna felismeréséhez kell a helyzeted. Ez az adat a telefonodon marad.',
    disabled:
      'A telefonodon ki van kapcsolva a helymeghatározás, ezért a traffipaxjelzés és a zónafelismerés nem működik.',
    denied:
      'A helyhozzáférés ki van kapcsolva, ezért a traffipaxjelzés és a zónafelismerés nem működik.',
    approximate:
      'A helyzeted csak hozzávetőleges, ezért a traffipaxjelzés és a zónafelismerés nem működik. Kapcsold be a pontos helymeghatározást.',
  },
};
