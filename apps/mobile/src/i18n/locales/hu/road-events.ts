import * as shared from '@guide/design/texts/hu';
import type { roadEvents as en } from '../en/road-events';

export const roadEvents: typeof en = {
  types: shared.roadEventTypes,
  subtypes: shared.roadEventSubtypes,
  badges: shared.roadEventBadges,
  directions: shared.directions,
  sides: { own: 'Saját irány', opposite: 'Szemben', both: 'Mindkettő' },
  ownReport: shared.ownRoadReport,
  fields: {
    ...shared.roadEventFields,
    location: shared.fields.location,
    start: 'Kezdete',
    expectedEnd: 'Várható vége',
    reported: 'Jelezték',
    added: 'Térképre került',
    votes: 'Szavazatok',
    lastConfirmed: 'Megerősítve: {{age}}',
  },
  report: {
    ...shared.roadEventReport,
    title: 'Jelzés',
    signIn:
      'Belépés után figyelmeztetheted a többi autóst a traffipaxokra, balesetekre, torlódásokra és más veszélyekre.',
    type: shared.roadEventFields.type,
    isFixed: shared.submissionTypes.fixedCamera,
    note: shared.fields.optionalNote,
    publicNoteHint: 'Mindenki láthatja.',
    privateNoteHint: 'Csak a moderátorok látják.',
    missing: {
      type: 'Válaszd ki, mit láttál.',
      position: 'Jelöld meg a helyszínt a térképen.',
      endTime: 'Add meg, meddig tart.',
    },
    queued: 'Elmentettük. Elküldjük, amint lesz kapcsolat.',
    queuedUntilUpdate: 'Elmentettük. Az alkalmazás frissítése után küldjük el.',
    delayed: 'Elmentettük. Elküldjük, amint lehet.',
    awaitingSignIn: 'Elmentettük. Ha megálltál, lépj be, és elküldjük.',
    signInToSend_one: 'A jelzésedet elmentettük. Lépj be, hogy a többi autós is lássa.',
    signInToSend_other: '{{count}} jelzésedet elmentettük. Lépj be, hogy a többi autós is lássa.',
    duplicate: 'Már a térképen van. A jelzésed megerősíti.',
  },
  rejections: {
    title: 'Elutasított jelzés: {{type}}',
    expiredTitle: 'Nem ment el a jelzés: {{type}}',
    withdrawal: 'A jelzést nem sikerült visszavonni',
    alreadyDecided: 'Egy moderátor már jóváhagyta vagy eltávolította a jelzést.',
    expired: 'Lejárt, mielőtt elküldhettük volna.',
    limitReached: 'Óránként 10 jelzést küldhetsz. A többit később küldjük el.',
  },
  detail: {
    ...shared.roadEventLabels,
    share: 'Megosztás',
    removed: 'Ez az esemény már nincs a térképen',
  },
  votes: {
    ...shared.roadEventVotes,
    ownVote: 'A szavazatod: {{vote}}',
    pendingVote: 'A szavazatod: {{vote}} (küldésre vár)',
    rejected: 'A szavazatodat nem fogadtuk el.',
    limitReached: 'Óránként 10 „Már nincs” szavazatot küldhetsz. Ezt később küldjük el.',
  },
};
