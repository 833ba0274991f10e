import type { account as en } from '../en/account';

export const account: typeof en = {
  email: 'E-mail-cím',
  signIn: {
    prompt:
      'Bejelentkezés után eseményt jelenthetsz be, szavazhatsz, letöltheted az adataidat vagy törölheted a fiókodat.',
    emailHint: 'Küldünk egy kódot. Nem kell jelszó, sem külön regisztráció.',
    invalidEmail: 'Érvényes e-mail-címet adj meg.',
    sendCode: 'Kód küldése',
    consent:
      'A bejelentkezéssel elfogadod a <terms>felhasználási feltételeket</terms>. Nézd meg, <privacy>mit tárolunk</privacy>.',
    codeSent: 'Elküldtük a kódot ide: {{email}}. A kód 10 percig érvényes.',
    code: 'Belépési kód',
    invalidCode: 'Írd be az e-mailben kapott kód minden számjegyét.',
    resendCode: 'Új kód küldése',
    codeResent: 'Új kódot küldtünk.',
    changeEmail: 'Másik cím',
  },
  profile: {
    title: 'Profil',
    signedInAs: 'Bejelentkezve: {{email}}',
    displayName: 'Megjelenített név',
    displayNameHint: 'Csak a moderátorok látják.',
    language: 'Az értesítések nyelve',
    saved: 'Elmentettük a profilodat.',
    signOut: 'Kijelentkezés',
  },
  reports: {
    title: 'Bejelentéseim',
    empty: 'Még nincs bejelentésed.',
    removed: 'Eltávolítva: {{reason}}',
  },
  data: {
    title: 'Adataim',
    description: 'Töltsd le mindazt, amit rólad tárolunk, vagy töröld végleg.',
    export: 'Adataim letöltése',
    delete: 'Fiók törlése',
    confirmTitle: 'Törlöd a fiókodat?',
    confirmMessage:
      'Töröljük a kártyáidat, privát fotóidat, járműveidet, parkolási előzményeidet, kártyaigényléseidet és beállításaidat, és minden eszközön kijelentkeztetünk. A közúti bejelentéseid név és megjegyzés nélkül megmaradnak. A törlés nem vonható vissza.',
    confirm: 'Végleges törlés',
    deleted: 'Töröltük a fiókodat.',
  },
};
