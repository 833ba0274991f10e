import * as shared from '@guide/design/texts/hu';
import type { onboarding as en } from '../en/onboarding';

export const onboarding: typeof en = {
  appName: shared.product.name,
  skip: 'Kihagyom',
  continue: 'Tovább',
  finish: 'Indulhatunk',
  progress: '{{stepNumber}}. lépés, összesen {{stepCount}}',
  welcome: {
    title: 'Szólunk a traffipax előtt',
    message: 'Balesetre és lezárásra is figyelmeztetünk, és a parkolásban is segítünk.',
    noAds: 'Nincs reklám, és fiók sem kell',
    offline: 'Internet nélkül is működik',
    privacy: 'A helyzeted a telefonodon marad',
    hint: 'A figyelmeztetésekhez pontos helyhozzáférés kell.',
  },
  alerts: {
    title: 'Indulj vezetési módban',
    message:
      'Csak vezetési módban figyelmeztetünk. Ha bekapcsolod, a Waze vagy a Google Térkép mellett is szólunk, akár lezárt képernyővel is.',
    exampleType: shared.roadEventTypes.speedcam,
    hint: 'Értesítést is küldünk, például ha lejár a parkolásod.',
  },
  parking: {
    title: 'Parkolj gépelés nélkül',
    message: 'Mi megírjuk a parkolási SMS-t, te csak elküldöd. A rendszám később is ráér.',
  },
};
