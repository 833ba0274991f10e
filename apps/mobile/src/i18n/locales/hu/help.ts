import type { help as en } from '../en/help';

export const help: typeof en = {
  title: 'Súgó',
  summary: 'Önellenőrzés, visszajelzés, licencek',
  questions: {
    title: 'Gyakori kérdések',
    alerts: {
      question: 'Mikor kapok figyelmeztetést?',
      answer:
        'Csak vezetési módban. Kapcsold be indulás előtt, utána megnyithatod a Waze-t, vagy lezárhatod a telefont.',
    },
    offline: {
      question: 'Mi működik internet nélkül?',
      answer:
        'A keresés, a parkolás és a kártyáid. A telepített traffipaxok előtt is szólunk, de a friss jelzésekhez internet kell.',
    },
    parking: {
      question: 'Honnan tudom, hogy elindult a parkolás?',
      answer: 'Csak a válasz-SMS igazolja. Várd meg indításkor és leállításkor is.',
    },
  },
  feedback: {
    title: 'Írj nekünk',
    operator: 'Az üzemeltető elérhetőségei',
    noMailApp: 'Nem nyílt meg a levelező. Ide írhatsz: {{email}}',
  },
  licenses: {
    title: 'Források és licencek',
    data: 'Adatok',
    mapData: 'Utcák, címek, helyek és traffipaxok az Open Database License (ODbL) szerint',
    officialEvents: 'Hivatalos közúti események',
    software: 'Nyílt forráskódú szoftverek',
  },
  selfCheck: {
    title: 'Önellenőrzés',
    summary: 'Megszólalnak-e a figyelmeztetések és az emlékeztetők ezen a telefonon?',
    problems: 'Teendők',
    tests: 'Próbáld ki',
    unknown: 'Ezeket neked kell megnézned',
    passed: 'Rendben',
    share: 'Eredmény megosztása',
    shareHint: 'Nincs benne a helyzeted, a rendszámod és a fiókod.',
  },
  verdicts: {
    remedyHint: 'Ellenőrizd: {{checks}}.',
    alerts: {
      passed: 'A figyelmeztetések rendben vannak',
      warning: 'Kimaradhat egy-egy figyelmeztetés',
      failed: 'Nem szól a figyelmeztetés',
      hint: 'Indulás előtt kapcsold be a vezetési módot.',
    },
    reminders: {
      passed: 'A parkolási emlékeztetők rendben vannak',
      warning: 'A parkolási emlékeztető késhet, vagy néma maradhat',
      failed: 'Nem szól a parkolási emlékeztető',
      hint: 'Akkor is megjönnek, ha nincs megnyitva az alkalmazás.',
    },
  },
  reminderTest: {
    action: 'Próbaemlékeztető küldése',
    hint: 'Most zárd le a telefont. Ha {{seconds}} másodperc múlva nem szól, nézd meg a néma és a Ne zavarjanak módot, és az alkalmazás értesítéseit.',
    title: 'Próbaemlékeztető',
    body: 'Így szólunk, mielőtt lejár a parkolásod.',
  },
  remedies: {
    allow: 'Engedélyezés',
    enable: 'Bekapcsolás',
    update: 'Frissítés',
  },
  checks: {
    location: 'Helyhozzáférés',
    gps: 'GPS-jel',
    voice: 'Hangos figyelmeztetés',
    eventTypes: 'Figyelmeztetések típusai',
    banners: 'Figyelmeztetés más alkalmazások fölött',
    powerSaver: 'Energiatakarékos mód',
    batteryOptimization: 'Futás a háttérben',
    background: 'Legutóbbi út a háttérben',
    streets: 'Offline térkép',
    events: 'Friss közúti események',
    notifications: 'Értesítések',
    doNotDisturb: 'Ne zavarjanak mód',
    exactAlarms: 'Pontos emlékeztetők',
    clock: 'A telefon órája',
    sms: 'SMS-küldés',
    push: 'A fiókod értesítései',
    map: 'A térkép megjelenítése',
    navigator: 'Navigációs alkalmazás',
    camera: 'Kamera',
    storage: 'Szabad tárhely',
  },
  findings: {
    passed: 'Rendben.',
    disabled: 'Kikapcsolva.',
    unreadable: 'Ezt most nem sikerült ellenőrizni. Ha később sem megy, indítsd újra a telefont.',
    locationDisabled: 'Ki van kapcsolva a helymeghatározás. Kapcsold be.',
    locationDenied: 'Engedélyezd az alkalmazásnak a pontos helyhozzáférést.',
    locationApproximate:
      'Az alkalmazás csak nagyjából tudja, hol vagy. Engedélyezd a pontos helyhozzáférést.',
    gpsPrecise: 'Pontosság: {{meters}} m.',
    gpsCoarse: 'A pontosság most csak {{meters}} m. Nézd meg újra a szabad ég alatt.',
    gpsMissing: 'Még nincs jel. Nézd meg újra a szabad ég alatt, bekapcsolt helyhozzáféréssel.',
    voiceDisabled: 'Kikapcsoltad, ezért a figyelmeztetések némák.',
    voiceMissing:
      'Nincs magyar beszédhang a telefonon. Tölts le egyet a szövegfelolvasó beállításaiban.',
    typesMuted:
      'Néhány típust kikapcsoltál. Kapcsold vissza azokat, amelyekre figyelmeztetést kérsz.',
    powerSaver: 'Lezárt képernyőnél leállíthatja a GPS-t. Az út idejére kapcsold ki.',
    batteryOptimized:
      'A telefon útközben leállíthatja az alkalmazást. Engedélyezd neki a korlátlan akkuhasználatot.',
    backgroundUntested:
      'Vezess pár percet vezetési módban, lezárt képernyővel, aztán nézz vissza ide.',
    backgroundSteady:
      'Mért idő: {{duration}}. A GPS legfeljebb {{gapSeconds}} másodpercre maradt ki.',
    backgroundGap:
      'A GPS {{gapSeconds}} másodpercre kimaradt. Ha nem alagútban vagy garázsban jártál, engedélyezd az alkalmazásnak a korlátlan akkuhasználatot.',
    streetsUnreadable:
      'Nem sikerült betölteni a térképet, ezért a figyelmeztetések pontatlanabbak. Szabadíts fel tárhelyet, és indítsd újra az alkalmazást.',
    sampleData:
      'Ez a verzió kitalált mintaadatokat tartalmaz. Telepítsd az alkalmazást az áruházból.',
    eventsOutdated:
      'Nem érkeznek friss jelzések. Ellenőrizd az internetkapcsolatot. A telepített traffipaxok előtt így is szólunk.',
    updateRequired: 'Ez a verzió már nem kap meg minden eseményt. Frissítsd az alkalmazást.',
    notificationsUndetermined: 'Engedélyezd az értesítéseket.',
    notificationsDenied: 'Engedélyezd az értesítéseket az alkalmazás beállításaiban.',
    remindersMuted:
      'A parkolási emlékeztetők le vannak tiltva vagy némítva. Kapcsold be őket, hanggal együtt.',
    bannersMuted:
      'A navigáció fölött nem jelenik meg a figyelmeztetés, és arról sem értesülsz, ha szünetel. Kapcsold be az alkalmazás értesítéseit.',
    doNotDisturb:
      'Be van kapcsolva, és elnémíthatja az emlékeztetőket. Kapcsold ki, vagy vedd fel az alkalmazást a kivételek közé.',
    focusUnknown:
      'A Fókusz módot nem tudjuk ellenőrizni. Engedélyezd az alkalmazás időérzékeny értesítéseit.',
    alarmsDenied:
      'Engedélyezd az alkalmazásnak az „Ébresztések és emlékeztetők” használatát, különben az emlékeztető késhet.',
    alarmsUnknown:
      'Ezt nem tudjuk ellenőrizni. Nézd meg, be van-e kapcsolva az „Ébresztések és emlékeztetők”.',
    clockWrong:
      'Nem jár pontosan, így a parkolási idők is elcsúsznak. Kapcsold be az automatikus dátumot és időt.',
    smsUnavailable:
      'Ez a készülék nem tud SMS-t küldeni. Ellenőrizd a SIM-kártyát, vagy fizess a parkolóautomatánál.',
    pushBlocked: 'Engedélyezd az értesítéseket, hogy szólhassunk az akciókról és a beküldéseidről.',
    pushPending: 'Erre a telefonra még nem érkeznek meg. Ellenőrizd az internetkapcsolatot.',
    pushUnsupported: 'Ez a verzió nem tudja fogadni őket. Frissítsd az alkalmazást az áruházból.',
    mapUnavailable:
      'A térkép nem jelenik meg, de a listák és a figyelmeztetések működnek. Indítsd újra vagy frissítsd az alkalmazást.',
    navigatorMissing:
      'Nincs a telefonon. Az útvonaltervezéshez telepítsd a Waze-t vagy a Google Térképet.',
    cameraBlocked: 'A kártyák beolvasásához engedélyezd a kamerát.',
    storageLow:
      'Majdnem megtelt a telefon, ezért lehet, hogy nem tudunk menteni. Szabadíts fel tárhelyet.',
  },
};
