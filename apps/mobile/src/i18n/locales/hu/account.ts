import * as shared from '@guide/design/texts/hu';
import type { account as en } from '../en/account';

export const account: typeof en = {
  guestTitle: 'Jelezz te is a többieknek',
  guestIntroduction: 'Ha belépsz, küldhetsz jelzést, és a kártyáid új telefonon is meglesznek.',
  sections: {
    driving: 'Autózás',
    app: 'Alkalmazás',
    community: 'Közösség',
    data: 'Adatok és adatvédelem',
  },
  vehicles: 'Járművek',
  parkingHistory: 'Parkolási előzmények',
  cardRequest: 'Kedvezménykártya igénylése',
  profile: shared.profile.title,
  displayName: shared.profile.displayName,
  displayNameHint: shared.profile.displayNameHint,
  addDisplayName: 'Adj meg egy becenevet',
  suspended: 'A fiókodat felfüggesztettük',
  suspendedHint: 'Amíg a felfüggesztés tart, nem küldhetsz be semmit.\nIndoklás: {{reason}}',
  language: { title: 'Nyelv', device: 'Rendszer' },
  terms: shared.navigation.terms,
  privacy: 'Adatkezelési tájékoztató',
  exportData: shared.profile.exportData,
  sampleData: 'Ez a verzió kitalált mintaadatokat tartalmaz.',
  signIn: {
    ...shared.signIn,
    title: shared.actions.signIn,
    required: 'A folytatáshoz lépj be',
    emailHeading: 'Nem kell jelszó',
    introduction: 'E-mailben küldünk egy belépési kódot. Ha még nincs fiókod, most létrehozzuk.',
    expired: 'Lejárt a belépésed. Lépj be újra, hogy lásd a kártyáidat.',
    invalidEmail: 'Így add meg: nev@example.com.',
    consent: 'A belépéssel elfogadod a felhasználási feltételeket.',
    codeHeading: 'Nézd meg a leveleidet',
    codeSent: 'Ide küldtük a 6 jegyű kódot:',
    codeHint: '10 percig érvényes. Ha nem találod, nézd meg a levélszemét között is.',
    codeResent: 'Elküldtük az új kódot.',
    changeEmail: 'Másik címet adok meg',
  },
  signOut: {
    action: shared.profile.signOut,
    question: 'Kilépsz a fiókodból?',
    consequence: 'A kártyáid a következő belépésig nem látszanak. A futó parkolás folytatódik.',
    unsent_one:
      '{{count}} módosítást (például kártyát vagy jelzést) még nem küldtünk el. Csak akkor megy el, ha újra belépsz ezen a telefonon.',
    unsent_other:
      '{{count}} módosítást (például kártyát vagy jelzést) még nem küldtünk el. Csak akkor megy el, ha újra belépsz ezen a telefonon.',
  },
  deletion: {
    ...shared.deletion,
    consequence:
      'A kártyáid, járműveid, parkolási előzményeid és beállításaid végleg törlődnek. A jelzéseid név nélkül megmaradnak. Ha megtartanád az adataidat, előbb töltsd le őket.',
  },
};
