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
  resumeDrive: 'Vissza az útra',
  centerOnUser: 'Mutasd, hol vagyok',
  showList: 'Lista',
  placesHere: 'Helyek ezen a ponton',
  sampleData: shared.labels.sampleData,
  offline: 'Nincs kapcsolat',
  update: {
    required: 'Frissítsd az alkalmazást',
    requiredHint:
      'Ez a verzió már nem küld és nem kap friss adatokat. Ami internet nélkül is megy, az továbbra is működik.',
    skippedRecords: 'Frissítsd az alkalmazást, hogy mindent láss',
    action: 'Frissítés',
  },
  layers: {
    roadEvents: 'Közúti esemény',
    atm: 'Bankautomata',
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
      'A figyelmeztetésekhez és a parkolási zóna felismeréséhez helyhozzáférés kell. A helyzeted a telefonodon marad.',
    disabled:
      'Helymeghatározás nélkül nem tudunk szólni a traffipaxok előtt, és a parkolási zónát sem ismerjük fel.',
    denied:
      'Helyhozzáférés nélkül nem tudunk szólni a traffipaxok előtt, és a parkolási zónát sem ismerjük fel.',
    approximate:
      'Pontos helyhozzáférés nélkül nem tudunk szólni a traffipaxok előtt, és a parkolási zónát sem ismerjük fel.',
  },
};
