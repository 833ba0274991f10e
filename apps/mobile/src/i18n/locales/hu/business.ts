import * as shared from '@guide/design/texts/hu';
import type { business as en } from '../en/business';

export const business: typeof en = {
  title: 'Vállalkozásom',
  signIn: 'Belépés után felveheted az üzletedet, és kezelheted az adatait és az akcióit.',
  sections: {
    shops: shared.placeLabels.shops,
    unpublished: 'Nem nyilvános',
    formerShops: 'Korábbi üzleteid',
    anotherShop: 'Van másik üzleted is?',
  },
  empty: {
    title: 'Tedd fel az üzletedet a térképre',
    message:
      'Mutasd meg a nyitvatartást, a fotókat és a kedvezményeket, és hirdess akciókat. Lehet, hogy az üzleted már fent van: először keress rá.',
  },
  tobaccoRule:
    'A dohányreklámot törvény tiltja, ezért a dohánybolt fotók, kedvezmények, kártyák és akciók nélkül jelenik meg.',
  shop: {
    title: 'Üzlet kezelése',
    live: shared.statuses.live,
    changes: 'Még nem látható módosítások',
    notOwned: 'Ezt az üzletet nem te kezeled',
    transferred: 'Más kezeli',
    transferredHint: 'Jóváhagytuk egy másik tag átvételi kérését, ezért az akcióid nem látszanak.',
    reclaim: 'Visszakérem',
    dismiss: 'Elrejtés',
    removedHint:
      'A vásárlók nem látják ezt az üzletet. Akkor szerkesztheted újra, ha egy moderátor visszaállítja.',
  },
  listing: {
    create: 'Új üzlet felvétele',
    createTitle: shared.submissionTypes.listing,
    createHint:
      'Csak a név és a cím kötelező. Az üzlet akkor jelenik meg, ha egy moderátor jóváhagyja.',
    previewTitle: 'Így látják majd a vásárlók',
    editTitle: 'Adatok szerkesztése',
    editHint:
      'A vásárlók a mostani adatokat látják, amíg egy moderátor jóvá nem hagyja a módosítást.',
    address: shared.fields.address,
  },
  contacts: {
    title: 'Elérhetőségek',
    phone: { label: shared.fields.phone, invalid: 'Így add meg: +36 1 234 5678.' },
    website: { label: shared.fields.website, invalid: 'Így add meg: www.example.com.' },
    email: { label: shared.fields.email, invalid: 'Így add meg: bolt@example.com.' },
  },
  hours: {
    title: shared.fields.hours,
    editDays: 'Naponként adom meg',
    dayHint: 'A módosításhoz koppints egy napra.',
    editText: 'Szöveggel írom le',
    clear: 'Összes törlése',
    cleared: 'Nyitvatartás törölve.',
    text: 'Mikor vagytok nyitva?',
    textHint:
      'Szezonális vagy változó nyitvatartáshoz. Így az üzlet nem kerül be a „Most nyitva” listába.',
    days: 'Napok',
    publicHolidays: 'Ünnepnapok',
    unknown: 'Nincs megadva',
    modes: { open: 'Nyitva', wholeDay: 'Egész nap', closed: 'Zárva' },
    startTime: 'Nyitás',
    endTime: 'Zárás',
    addPeriod: 'Szünet utáni idősáv',
    ambiguous: 'Melyikre gondoltál?',
    overnight: '{{startTime}} – másnap {{endTime}}',
    removePeriod: 'Idősáv törlése',
    invalid: 'Két különböző időpontot adj meg, például 8:30 és 17:00.',
  },
  photos: {
    title: 'Fotók',
    hint: 'Legfeljebb {{maxCount}} fotó. Az első lesz a borítókép.',
    photo: '{{number}}. fotó',
    cover: 'Borítókép',
    makeCover: '{{number}}. fotó beállítása borítóképnek',
    remove: '{{number}}. fotó törlése',
  },
  percent: {
    label: 'Kedvezmény százalékban (nem kötelező)',
    invalid: '0-nál nagyobb számot adj meg, legfeljebb 100-at.',
  },
  discount: {
    title: 'Állandó kedvezmény',
    terms: 'Feltételek (nem kötelező)',
    termsHint: 'Kinek jár, és mire érvényes.',
    tooManyCards: 'Túl sok kártyát jelöltél meg. Kapcsolj ki néhányat.',
  },
  claim: {
    find: 'Üzletem megkeresése',
    notListed: 'Ha az üzleted még nincs fent, vedd fel.',
    prompt: 'Tiéd ez az üzlet?',
    operatorPrompt: 'Te üzemelteted?',
    title: 'Üzlet átvétele',
    introduction:
      'Írd meg például a beosztásodat, az adószámot és az üzlet telefonszámát. Jóváhagyás után te szerkesztheted az adatlapot.',
    hasOwner: 'Ezt az adatlapot már kezeli valaki. Ha jóváhagyjuk a kérésed, te veszed át.',
    evidence: 'Hogyan ellenőrizhetjük, hogy a tiéd?',
    evidenceHint: 'Csak a moderátorok látják.',
  },
  promotion: {
    title: shared.submissionTypes.promotion,
    create: 'Új akció',
    empty:
      'Most nem fut akció. Az akció megjelenik a listában és az oldaladon, a kategória követői pedig értesítést kapnak róla.',
    headline: 'Az akció neve',
    headlineHint: 'Ezt látják a vásárlók az értesítésben.',
    categoryHint: 'Csak a kategória követői kapnak értesítést.',
    categoryRequired: 'Válassz kategóriát.',
    validTo: 'Utolsó nap',
    validToRequired: 'Válaszd a mai vagy egy későbbi napot.',
    terms: 'Részletek és feltételek (nem kötelező)',
    recipientCount_one: '{{count}} tagnak küldtük el',
    recipientCount_other: '{{count}} tagnak küldtük el',
    noRecipients: 'Értesítést senki sem kapott róla. A listában és az oldaladon látható.',
    end: 'Akció lezárása',
    endQuestion: 'Lezárod most az akciót?',
    endMessage: 'Az akció („{{title}}”) eltűnik a listából és az oldaladról.',
  },
};
