import type { account as en } from '../en/account';

export const account: typeof en = {
  guestIntroduction: 'Fiókkal te is küldhetsz útinfót, és a kártyáid új telefonon is meglesznek.',
  sections: { driving: 'Autózás', community: 'Közösség', data: 'Adatok és adatvédelem' },
  vehicles: 'Járművek',
  parkingHistory: 'Parkolási előzmények',
  cardRequest: 'Kedvezménykártya igénylése',
  profile: 'Profil',
  displayName: 'Megjelenített név',
  displayNameHint: 'Csak a moderátorok látják.',
  addDisplayName: 'Add meg a neved',
  suspended: 'A fiókodat felfüggesztettük',
  language: { title: 'Nyelv', device: 'Rendszer' },
  terms: 'Felhasználási feltételek',
  privacy: 'Adatkezelési tájékoztató',
  exportData: 'Adataim exportálása',
  mapData: 'Térképadatok: {{date}}\n{{attribution}}',
  sampleData: 'Ez a változat kitalált mintaadatokat tartalmaz.',
  signIn: {
    title: 'Bejelentkezés',
    required: 'A folytatáshoz jelentkezz be',
    introduction: 'E-mailben küldünk egy belépési kódot. Ha még nincs fiókod, most létrehozzuk.',
    expired: 'A bejelentkezésed lejárt. Jelentkezz be újra, hogy lásd a kártyáidat.',
    email: 'E-mail-cím',
    invalidEmail: 'Így add meg: nev@example.com.',
    consent: 'A bejelentkezéssel elfogadod a felhasználási feltételeket.',
    sendCode: 'Kód küldése',
    codeSent: 'Elküldtük a kódot erre a címre:',
    codeHint: 'A kód 10 percig érvényes.',
    code: 'Belépési kód',
    malformedCode: 'Írd be az e-mailben kapott kód minden számjegyét.',
    wrongCode: 'A kód hibás vagy lejárt. Ellenőrizd, vagy kérj újat.',
    mailUnavailable: 'Most nem tudunk e-mailt küldeni. Próbáld újra néhány perc múlva.',
    resendCode: 'Új kódot kérek',
    codeResent: 'Elküldtük az új kódot.',
    changeEmail: 'Másik címet adok meg',
  },
  signOut: {
    action: 'Kijelentkezés',
    question: 'Kijelentkezel?',
    consequence:
      'A kártyáid a következő bejelentkezésig nem látszanak. A futó parkolás folytatódik.',
    unsent_one:
      '{{count}} módosítást még nem küldtünk el (például kártyát, bejelentést vagy értesítési beállítást). Ha most kijelentkezel, csak akkor küldjük el, amikor újra belépsz ezen a telefonon.',
    unsent_other:
      '{{count}} módosítást még nem küldtünk el (például kártyát, bejelentést vagy értesítési beállítást). Ha most kijelentkezel, csak akkor küldjük el, amikor újra belépsz ezen a telefonon.',
  },
  deletion: {
    action: 'Fiók törlése',
    question: 'Törlöd a fiókodat?',
    consequence:
      'A kártyáid, járműveid, parkolási előzményeid és beállításaid végleg törlődnek. A bejelentéseid név nélkül megmaradnak. Ha megtartanád az adataidat, előbb exportáld őket.',
    confirm: 'Végleges törlés',
    done: 'A fiókodat töröltük.',
  },
};
