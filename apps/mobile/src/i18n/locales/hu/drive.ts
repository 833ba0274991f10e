import * as shared from '@guide/design/texts/hu';
import type { drive as en } from '../en/drive';

export const drive: typeof en = {
  title: 'Vezetési mód',
  map: 'Az előtted lévő út',
  stop: 'Vezetési mód kikapcsolása',
  minimize: 'Vissza a térképre, a vezetési mód bekapcsolva marad',
  speed: 'Sebesség',
  nextAlert: 'Következő figyelmeztetés',
  unnamedRoad: shared.roadEventLabels.unnamedRoad,
  builtUpArea: 'Lakott terület',
  voiceOff: 'Némítva',
  dataAge: 'Frissítve: {{age}}',
  searchingForGps: 'GPS-jel keresése',
  followingAlert: 'Utána',
  nearSettlement: '{{settlement}} térsége',
  limit: {
    label: 'Sebességhatár: {{speedKmh}}',
    assumedLabel: 'Feltételezett sebességhatár: {{speedKmh}}',
    assumed: 'feltételezett',
  },
  paused: {
    title: 'A figyelmeztetések szünetelnek',
    message: 'Nincs GPS-jel. Amint visszatér, újra figyelmeztetünk.',
    unknownCause:
      'Nincs GPS-jel, leállt az alkalmazás, vagy már nem fér hozzá a helyzetedhez. Koppints, és nézd meg, mi történt.',
    denied: 'Az alkalmazás már nem fér hozzá a pontos helyzetedhez. Koppints, és engedélyezd újra.',
    disabled: 'Ki van kapcsolva a helymeghatározás. Koppints, és kapcsold be.',
  },
  timeout: {
    title: 'A vezetési mód kikapcsolt',
    message:
      'Egy ideje nem vezetsz, ezért a figyelmeztetések leálltak, hogy ne merüljön a telefonod.',
    resume: 'Folytatás',
  },
  speechFailure: {
    title: 'A felolvasás nem működik',
    message:
      'A jelzőhang továbbra is szól. Ha megálltál, nézd meg a szövegfelolvasó beállításait, vagy indítsd újra a telefont.',
  },
  noStreetData: 'Itt nem sikerült betölteni a térképet, ezért a figyelmeztetések pontatlanabbak.',
  startFailed: 'A vezetési mód nem indult el. Ellenőrizd, be van-e kapcsolva a helymeghatározás.',
  location: {
    title: 'Engedélyezd a pontos helyhozzáférést',
    message: 'Így tudunk szólni, mielőtt traffipaxhoz érsz. A helyzeted a telefonodon marad.',
  },
  locationDisabled: {
    title: 'Ki van kapcsolva a helymeghatározás',
    message: 'Kapcsold be, és a vezetési mód magától elindul.',
  },
  notification: {
    title: 'A vezetési mód be van kapcsolva',
    body: 'Figyeljük az előtted lévő utat.',
  },
  votePrompt: '{{typeName}}: még\u00a0ott\u00a0van?',
  ownReportPrompt: '{{typeName}}: te\u00a0jelezted',
  quickReport: {
    title: 'Mit láttál?',
    hint: 'Oda kerül, ahol a Jelzés gombot megnyomtad. A lezárás {{hourCount}} órán át látszik.',
  },
  routeNotice: {
    title: 'A szokásos útvonaladon',
    notification: '{{typeName}} a szokásos útvonaladon',
  },
  speech: {
    usualRoute: 'A szokásos útvonaladon:',
    alert: '{{typeName}} {{distance}}{{street}}.',
    meters: '{{distanceMeters}} méter múlva',
    kilometers_one: 'egy kilométer múlva',
    kilometers_other: '{{count}} kilométer múlva',
    // A full stop after a number would make the voice read it as an ordinal.
    limit: 'A sebességhatár {{speedKmh}}!',
    approximate: 'A pontos helye nem ismert.',
    overspeed: 'Figyelj a sebességre!',
    timeout: 'A vezetési mód kikapcsolt, mert egy ideje nem vezetsz.',
    soundTest: 'Így szólnak a figyelmeztetések.',
  },
  settings: {
    title: 'Vezetési beállítások',
    summary: 'Hang, megjegyzett útvonalak, éjszakai mód',
    isVoiceEnabled: {
      title: 'Hangos figyelmeztetés',
      hint: 'Ott szól, ahol a zene: a telefonon vagy az autó hangszóróin.',
    },
    isBuiltUpModeEnabled: {
      title: 'Lakott terület felismerése',
      hint: 'Ha betartod a sebességhatárt, lakott területen csak 100 méterrel előbb szól.',
    },
    isOverspeedWarningEnabled: {
      title: 'Figyelmeztetés gyorshajtásra',
      hint: 'Egyszer szól, ha néhány másodpercig a sebességhatár felett haladsz.',
    },
    isTurnLearningEnabled: {
      title: 'Útvonalaim megjegyzése',
      hint: 'Arra is figyel, amerre kanyarodni szoktál, és előre szól, ha lezárás, baleset vagy torlódás van a szokásos útvonaladon. Az útvonalaidat csak ezen a telefonon tároljuk, titkosítva.',
    },
    erase: {
      action: 'Útvonalak törlése',
      title: 'Törlöd a megjegyzett útvonalakat?',
      message:
        'Amíg az alkalmazás újra meg nem tanulja őket, csak az egyenesen előtted lévő utat figyeli.',
      confirm: 'Törlés',
      done: 'Az útvonalakat töröltük',
    },
    nightMode: 'Éjszakai mód',
    nightModes: { auto: 'Automatikus', on: 'Be', off: 'Ki' },
    soundTest: 'Hangpróba',
    soundTestResults: {
      spoken: 'Nem hallottad? Növeld a médiahangerőt, és állítsd az autórádiót Bluetooth-ra.',
      tone: 'Csak a jelzőhang szólt. Fejezd be a hívást, és próbáld újra.',
      speechFailed: 'Csak a jelzőhang szólt. Ellenőrizd, van-e telepítve magyar beszédhang.',
      suppressed:
        'Hívás vagy egy másik alkalmazás miatt most nincs hang. A telefon így is rezeg és értesít.',
      failed: 'A hangot nem sikerült lejátszani. A telefon így is rezeg és értesít.',
    },
  },
};
