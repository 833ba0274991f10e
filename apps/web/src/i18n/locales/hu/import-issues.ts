import type { importIssues as en } from '../en/import-issues';

export const importIssues: typeof en = {
  problems: {
    'duplicate-columns':
      'Két oszlop ugyanazt az adatot tartalmazza: {{value}}. Töröld vagy nevezd át az egyiket.',
    'file-too-large':
      'A fájlban túl sok a sor. Bontsd részekre, és adj mindegyiknek külön forrásnevet.',
    'missing-category': 'A fájlban nincs Kategória oszlop. Válaszd ki fent a sorok kategóriáját.',
    'missing-columns':
      'Nincs olyan fejléc, amelyben megvannak a szükséges oszlopok. Ellenőrizd, hogy a megfelelő tartalmat választottad-e. A helyek listájához Szélesség és Hosszúság oszlop kell.',
    'no-records': 'A fájlban nincs importálható sor.',
    'not-cameras':
      'Ez nem tűnik traffipaxlistának: nincs benne típus, sebességhatár, irány, útszám vagy kilométerszelvény. Ha minden sora traffipax, válaszd ki fent a típust.',
    'outdated-preview': 'Az adatok megváltoztak az előnézet óta. Kérj új előnézetet.',
    'server-error':
      'A szerver nem tudta befejezni. Importáld újra a fájlt, hogy a hiányzó sorok is bekerüljenek.',
    'unmatched-quote': 'Egy idézőjel nincs lezárva ({{otherLocation}}).',
    'unreadable-workbook': 'A munkafüzet nem nyitható meg. Mentsd XLSX-ként, jelszó nélkül.',
    'wrong-encoding':
      'A fájl karakterkódolása eltér a kiválasztottól. Válassz fent másikat: a magyar Excel Windows-1250-ben menti a CSV-t.',
    'wrong-format': 'A fájl formátuma nem illik a kiválasztott tartalomhoz.',
    'conflicting-record': 'Ellentmond ennek: {{otherLocation}}.',
    'date-cell':
      '{{field}}: a táblázatkezelő dátummá alakította. Állítsd a cellát szövegre, és írd be újra.',
    'duplicate-record': 'Már szerepel a fájlban: {{otherLocation}}.',
    'empty-value': '{{field}}: hiányzik az érték.',
    'excess-columns':
      'Több cellája van, mint a fejlécnek. Az elválasztójelet tartalmazó értéket tedd idézőjelbe.',
    'invalid-geometry': 'A határvonal hiányzik, túl nagy, vagy nem sokszög.',
    'invalid-heading':
      '{{field}}: fokot vagy égtájat adj meg. Ha mindkét irányba mér, hagyd üresen.',
    'invalid-number': '{{field}}: számot adj meg, ezres elválasztó nélkül.',
    'invalid-position': '{{field}}: fokban add meg, például 47,4979.',
    'invalid-tariff': '{{field}}: óradíjat adj meg forintban, például 1200 vagy 1 200 Ft.',
    'invalid-value': '{{field}}: ez az érték nem használható.',
    'invalid-zone-code':
      'Az országos zónakód négyjegyű. Állítsd szövegre, hogy a kezdő nulla megmaradjon.',
    'missing-rule': 'Nincs benne díj, fizetős időszak vagy időkorlát.',
    'missing-name': 'Se neve, se címe nincs.',
    'out-of-range': '{{field}}: az érték túl kicsi vagy túl nagy.',
    'outside-coverage': 'A hely a térképen kívül esik.',
    'projected-position': 'A koordináták nem fokban vannak. EOV helyett WGS 84-ben exportáld őket.',
    'swapped-position': 'A szélesség és a hosszúság fel van cserélve.',
    'too-long': '{{field}}: túl hosszú a szöveg.',
    'unsupported-type': 'Az ilyen sorokat itt nem importáljuk: „{{value}}”.',
    'doubtful-match':
      'Összevonva ezzel: „{{value}}” ({{distanceMeters}} m-re van). Ellenőrizd, hogy ugyanaz-e.',
    'edit-kept': '„{{value}}” – {{field}}: marad, amit a moderátor vagy a tulajdonos beírt.',
    'hidden-sheet': 'A munkalap rejtett, ezért kimarad.',
    'ignored-columns': 'Ezeket nem importáljuk: {{value}}.',
    'ignored-sheet': 'A munkalapról hiányoznak a szükséges oszlopok, ezért kimarad.',
    'possible-duplicate':
      'Nincs összevonva ezzel: „{{value}}” ({{distanceMeters}} m-re van). Ellenőrizd, hogy tényleg más-e.',
    'removal-kept': '„{{value}}”: egy moderátor eltávolította, ezért nem kerül vissza a térképre.',
    'undated-timetable':
      'A fizetős időszak a „mai” napra szól. Az importálásához add meg fent az adatok dátumát.',
    'unlisted-record-kept':
      '„{{value}}” már nincs a fájlban, de megmarad, mert moderátor vagy tulajdonos szerkesztette.',
  },
  locations: {
    file: 'Teljes fájl',
    sheet: '„{{sheetName}}” munkalap',
    row: '{{number}}. sor',
    record: '{{number}}. tétel',
  },
  fieldValue: '{{field}} („{{value}}”)',
  merge: 'Összevonás',
  keepApart: 'Maradjon külön',
  invalidFile: 'Ez a fájl nem importálható.',
};
