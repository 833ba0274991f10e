import * as shared from '@guide/design/texts/hu';
import type { club as en } from '../en/club';

export const club: typeof en = {
  title: 'Kedvezménykártya',
  introduction: 'A kártyát postán küldjük, és a tárcádba is betesszük. Fizetés előtt mutasd fel.',
  empty: {
    title: 'Még nincs igényelhető kártya',
    message: 'Itt jelenik majd meg a klubkártya, a kedvezményei és az elfogadóhelyei.',
  },
  partners: {
    title: 'Elfogadóhelyek',
    empty: 'Ezt a kártyát még egy üzlet sem fogadja el.',
    more: 'További üzletek',
  },
  actions: {
    request: 'Kérem a kártyát',
    requestAgain: 'Pótkártyát kérek',
    correct: 'Név vagy cím javítása',
    cancel: 'Igénylés visszavonása',
    openWallet: 'Kártyáim megnyitása',
  },
  form: {
    title: 'Kártyaigénylés',
    signIn: 'Belépés után igényelheted a kártyát, és postán elküldjük.',
    name: 'Teljes név',
    address: shared.fields.postalAddress,
    addressHint: 'Add meg az irányítószámot, a települést, az utcát és a házszámot.',
    purpose: 'Erre a címre postázzuk a kártyát. Addig javíthatod vagy visszavonhatod az igénylést.',
    submit: 'Igénylés küldése',
    submitCorrection: 'Javítás küldése',
  },
  statuses: {
    queued: {
      title: 'Küldésre vár',
      message: 'Elmentettük a telefonodra. Elküldjük, amint lesz kapcsolat.',
    },
    cancelling: {
      title: 'Visszavonásra vár',
      message: 'Visszavonjuk az igénylést, amint lesz kapcsolat.',
    },
    requested: {
      title: 'Megkaptuk az igénylésedet',
      message: 'A kártya megjelenik a tárcádban, amint postára adjuk.',
    },
    sent: { title: 'Postáztuk a kártyádat', message: 'A tárcádból már most használhatod.' },
    rejected: { title: 'Elutasítottuk az igénylésedet', message: 'Indoklás: {{reason}}' },
  },
  cancellation: {
    title: 'Visszavonod az igénylést?',
    message: 'A megadott nevet és címet töröljük.',
    keep: 'Megtartom',
  },
  rejections: {
    content: 'Nem sikerült elmenteni: {{address}}',
    cancellation: 'Az igénylést nem sikerült visszavonni',
  },
  history: { title: 'Korábbi igénylések', sent: 'Postázva', rejected: shared.statuses.rejected },
};
