import * as shared from '@guide/design/texts/hu';
import type { account as en } from '../en/account';

export const account: typeof en = {
  email: shared.signIn.email,
  signIn: {
    ...shared.signIn,
    prompt:
      'Belépés után jelzést küldhetsz, szavazhatsz, letöltheted az adataidat vagy törölheted a fiókodat.',
    emailHint: 'Küldünk egy kódot. Nem kell jelszó, sem külön regisztráció.',
    invalidEmail: 'Érvényes e-mail-címet adj meg.',
    consent:
      'A belépéssel elfogadod a <terms>felhasználási feltételeket</terms>. Nézd meg, <privacy>mit tárolunk</privacy>.',
    codeSent: 'Elküldtük a kódot ide: {{email}}. A kód 10 percig érvényes.',
    invalidCode: shared.signIn.malformedCode,
    codeResent: 'Új kódot küldtünk.',
    changeEmail: 'Másik cím',
  },
  profile: {
    ...shared.profile,
    signedInAs: 'Ezzel a címmel léptél be: {{email}}',
    language: 'Az értesítések nyelve',
    saved: 'Elmentettük a profilodat.',
  },
  reports: {
    title: 'Jelzéseim',
    empty: 'Még nem küldtél jelzést.',
    removed: 'Eltávolítva: {{reason}}',
  },
  data: {
    title: 'Adataim',
    description: 'Töltsd le mindazt, amit rólad tárolunk, vagy töröld végleg.',
    export: shared.profile.exportData,
    delete: shared.deletion.action,
    confirmTitle: shared.deletion.question,
    confirmMessage:
      'Töröljük a kártyáidat, privát fotóidat, járműveidet, parkolási előzményeidet, kártyaigényléseidet és beállításaidat, és minden eszközön kiléptetünk. A közúti jelzéseid név és megjegyzés nélkül megmaradnak. A törlés nem vonható vissza.',
    confirm: shared.deletion.confirm,
    deleted: shared.deletion.done,
  },
};
