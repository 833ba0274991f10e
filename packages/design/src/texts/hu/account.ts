import type * as en from '../en/account';

export const profile: typeof en.profile = {
  title: 'Profil',
  displayName: 'Becenév',
  displayNameHint: 'Csak a moderátorok látják.',
  signOut: 'Kilépés a fiókból',
  exportData: 'Adataim letöltése',
};

export const signIn: typeof en.signIn = {
  email: 'E-mail-cím',
  sendCode: 'Kód küldése',
  code: 'Belépési kód',
  malformedCode: 'Írd be az e-mailben kapott kód minden számjegyét.',
  resendCode: 'Új kódot kérek',
};

export const deletion: typeof en.deletion = {
  action: 'Fiók törlése',
  question: 'Törlöd a fiókodat?',
  confirm: 'Végleges törlés',
  done: 'A fiókodat töröltük.',
};
