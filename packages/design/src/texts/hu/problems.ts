import type * as en from '../en/problems';

export const errors: typeof en.errors = {
  network: 'Nem sikerült kapcsolódni. Ellenőrizd az internetet, és próbáld újra.',
  unknown: 'Ez nem sikerült. Próbáld újra.',
};

export const problems: typeof en.problems = {
  'account-suspended': 'A fiókodat felfüggesztettük.',
  'advertising-not-allowed':
    'Dohánybolthoz a törvény szerint nem tartozhat fotó, kedvezmény vagy akció.',
  'already-decided': 'Erről már döntött egy moderátor, ezért nem módosítható.',
  'already-ended': 'A vége már elmúlt. Válassz későbbi időpontot.',
  'already-owner': 'Ezt az üzletet már te kezeled.',
  'app-update-required': 'Ehhez frissítened kell az alkalmazást.',
  'body-too-large': 'Ez túl nagy, nem küldhető el.',
  'card-number-in-use': 'Ezt a kártyaszámot már egy másik tag kapta meg.',
  'card-request-open': 'A korábbi kártyaigénylésed még folyamatban van.',
  'cross-origin-request': 'Nyisd meg a weboldalt a saját címén, és próbáld újra.',
  'database-unavailable': 'A szolgáltatás most nem érhető el. Próbáld újra egy perc múlva.',
  'dataset-not-loaded': 'A térképadatok még nem érhetők el.',
  'event-not-active': 'Ez az esemény nem aktív, ezért nem lehet rá szavazni.',
  forbidden: 'Ehhez nincs jogosultságod.',
  'id-in-use': errors.unknown,
  'internal-error': errors.unknown,
  'invalid-code': 'A kód hibás vagy lejárt. Ellenőrizd, vagy kérj újat.',
  'invalid-image': 'Az egyik fotó nem használható. Cseréld ki.',
  'invalid-period': 'Az esemény kezdete vagy vége érvénytelen.',
  'invalid-refresh-token': 'Lejárt a belépésed. Lépj be újra.',
  'invalid-request': 'Valamelyik adat hibás. Nézd át, és küldd el újra.',
  'item-changed': 'Ez megváltozott, amíg olvastad. Nézd át újra, mielőtt döntesz.',
  'mail-unavailable':
    'Nem sikerült elküldeni az e-mailt. Ellenőrizd a címet, vagy próbáld újra pár perc múlva.',
  'member-is-moderator': 'Moderátort nem lehet felfüggeszteni.',
  'not-fixed-camera': 'Ez az esemény nem aktív telepített traffipax.',
  'not-found': 'Ez már nem érhető el.',
  'not-owner': 'Ezt az üzletet már nem te kezeled.',
  'outside-coverage': 'Ez a hely kívül esik a térképünkön.',
  'photo-limit-reached': 'Túl sok fotót töltöttél fel. Próbáld újra néhány nap múlva.',
  'rate-limited': 'Túl sok próbálkozás. Próbáld újra később.',
  'record-changed':
    'Ezt közben más is módosította. Az űrlapon már az ő változtatásai is szerepelnek. Nézd át, és mentsd újra.',
  'report-limit-reached': 'Óránként 10 jelzést küldhetsz. Próbáld újra később.',
  'server-busy': 'A szolgáltatás most túlterhelt. Próbáld újra egy perc múlva.',
  'submission-limit-reached':
    'Túl sok beküldésed vár jóváhagyásra. Küldd el újra, ha néhányról már döntöttünk.',
  unauthorized: 'A folytatáshoz lépj be.',
  unknown: errors.unknown,
  'unknown-card-program': 'Az egyik kiválasztott kártya megszűnt. Nézd át őket, és próbáld újra.',
  'unknown-photo': 'Az egyik fotó már nem érhető el. Add hozzá újra.',
  'zone-code-in-use': 'Ez a kód már egy másik zónáé. A területet ahhoz a zónához add hozzá.',
  'vehicle-limit': 'Több járművet nem menthetsz. Előbb törölj egyet.',
  'vote-limit-reached': 'Óránként 10 „Már nincs” szavazatot küldhetsz. Próbáld újra később.',
  'wallet-full':
    'Megtelt a fiókod tárhelye, ezért néhány kártya vagy fotó csak ezen a telefonon van meg. Töröld, amire már nincs szükséged.',
};

export const moderatorProblems: typeof en.moderatorProblems = {
  'already-decided': 'Erről már döntött valaki, vagy visszavonták. A listát frissítettük.',
  'already-ended': 'Ez már véget ért, ezért csak elutasítani lehet.',
  'already-owner': 'Már ez a tag a hely tulajdonosa.',
  'invalid-image': 'JPEG, PNG vagy WebP képet válassz, legfeljebb 5 MB és 40 megapixel méretben.',
  'not-owner': 'A beküldő már nem tulajdonosa a helynek, ezért ezt csak elutasítani lehet.',
};
