import * as shared from '@guide/design/texts/hu';
import type { trip as en } from '../en/trip';

export const trip: typeof en = {
  navigators: {
    waze: 'Waze',
    google: 'Google Térkép',
    apple: 'Apple Térképek',
    osmand: 'OsmAnd',
    organicMaps: 'Organic Maps',
    other: 'Másik alkalmazás',
  },
  navigate: {
    action: 'Navigálás',
    choose: 'Mivel navigálsz?',
    chooseHint: 'Navigálás közben is figyelmeztetünk. A Fiók lapon később másikat választhatsz.',
    noApp: 'Nincs navigációs alkalmazás a telefonon.',
    alertsOff: 'Nem kapsz figyelmeztetést',
    noLocation: 'Kapcsold be a helymeghatározást, és engedélyezd a pontos helyhozzáférést.',
    withoutAlerts: 'Navigálás így is',
  },
  arrival: {
    title: {
      paid: 'Leparkoltál? Itt fizetni kell',
      paidSoon: 'Leparkoltál? Hamarosan fizetni kell',
      unknown: 'Leparkoltál? Lehet, hogy fizetni kell',
    },
    message: '{{zoneCode, numberAdjective}} zóna, óránként {{price}}. Nézd meg a táblát.',
    messageWithEnd:
      '{{zoneCode, numberAdjective}} zóna, {{time}}-ig óránként {{price}}. Nézd meg a táblát.',
    messageWithStart:
      '{{zoneCode, numberAdjective}} zóna, {{time}} után óránként {{price}}. Nézd meg a táblát.',
    oldDataMessage:
      '{{zoneCode, numberAdjective}} zóna. A mai díjat és a fizetős időszakot nézd meg a táblán.',
    reminder: 'Ha az autód még a zónában áll ({{zoneCode}}), indítsd el a parkolást.',
    action: 'Fizetek',
  },
  departure: {
    title: 'Nem állítottad le a parkolást',
    message: '{{plate}}: ha megálltál, küldd el a STOP-ot.',
    speech: 'Nem állítottad le a parkolást. Állítsd le, amint félre tudsz állni.',
  },
  dismissOffer: 'Most nem',
  car: {
    title: 'Az autód',
    map: 'Az autód helye',
    noPosition: 'Még nem tudjuk, hol áll. Egy megjegyzés vagy fotó is elég.',
    spot: 'Parkolóhely',
    parkedAt: '{{time}} óta áll itt',
    mark: 'Jelöld meg, hol parkolsz',
    edit: 'Hely, megjegyzés és fotó módosítása',
    navigate: 'Irány az autó',
    note: shared.fields.note,
    notePlaceholder: 'Például 2. szint',
    photo: 'Fotó a parkolóhelyről',
    removePhoto: 'Fotó törlése',
    remove: 'Jelölés törlése',
    removeQuestion: 'Törlöd a jelölést?',
    removeMessage: 'A megjegyzés és a fotó is törlődik. A fizetős parkolást ez nem állítja le.',
    emptyTitle: 'Nincs megjelölve az autód',
    emptyMessage: 'Vezetési módban megjegyezzük, hol parkoltál le. Máskor te is megjelölheted.',
    privacy: 'Csak ezen a telefonon tároljuk, amíg vezetési módban újra el nem indulsz.',
  },
  settings: {
    title: 'Navigáció és érkezés',
    navigator: 'Navigációs alkalmazás',
    navigatorHint:
      'A Navigálás gomb elindítja a vezetési módot, majd megnyitja a választott alkalmazást. Navigálás közben is figyelmeztetünk.',
    arrival: 'Érkezés',
    arrivalOffer: 'Emlékeztető a fizetésre',
    arrivalOfferHint:
      'Szólunk, ha vezetési módban fizetős zónában parkolsz le, és a fizetős időszak kezdete előtt is.',
  },
  shortcuts: {
    startDrive: 'Vezetés indítása',
    endDrive: 'Vezetés vége',
    parking: 'Parkolás',
    cards: 'Kártyák',
  },
  stillMoving: 'Még úton vagy, ezért a vezetési mód bekapcsolva marad.',
  endQuestion: {
    title: 'Befejezed a vezetést?',
    confirmLabel: 'Befejezem',
    cancelLabel: 'Vezetek tovább',
  },
  bluetooth: {
    title: 'Indítás az autóval',
    introduction:
      'A telefonod elindíthatja a vezetési módot, amikor Bluetooth-on csatlakozik az autóhoz, és leállíthatja, amikor kiszállsz.',
    phone: 'A telefonod',
    iphone: {
      name: 'iPhone',
      steps: [
        'A Parancsok alkalmazásban nyisd meg az Automatizálás lapot, és adj hozzá egy újat.',
        'Válaszd a Bluetooth vagy a CarPlay lehetőséget, majd az autódat és az azonnali futtatást.',
        'Add hozzá az „URL-ek megnyitása” műveletet a lenti „Vezetés indítása” linkkel.',
        'A kapcsolat bontásához készíts egy másikat a „Vezetés vége” linkkel.',
      ],
    },
    samsung: {
      name: 'Samsung',
      steps: [
        'A Beállításokban nyisd meg a „Módok és rutinok” menüt, és adj hozzá egy rutint.',
        'A „Ha” részben válaszd a Bluetooth-eszközt, majd az autódat.',
        'Az „Akkor” részben válaszd ki ezt az alkalmazást és a „Vezetés indítása” műveletet.',
        'A kapcsolat bontásához készíts egy másik rutint a „Vezetés vége” művelettel.',
      ],
    },
    android: {
      name: 'Android',
      steps: [
        'Telepíts egy automatizáló alkalmazást (például MacroDroid vagy Tasker), és engedd, hogy a többi fölött megjelenjen.',
        'Állítsd be, hogy akkor induljon, amikor a telefon Bluetooth-on csatlakozik az autódhoz.',
        'Műveletnek add meg a lenti „Vezetés indítása” link megnyitását.',
        'A kapcsolat bontásához készíts egy másik szabályt a „Vezetés vége” linkkel.',
      ],
    },
    lockedPhone:
      'A vezetési mód csak akkor indul el, ha az alkalmazás látszik, ezért indulás előtt oldd fel a telefont.',
    links: 'Linkek',
    copyLink: 'Link másolása vagy megosztása: {{title}}',
    linksHint:
      'Ugyanezeket eléred, ha hosszan nyomod az alkalmazás ikonját. A linkek sosem küldenek SMS-t.',
  },
};
