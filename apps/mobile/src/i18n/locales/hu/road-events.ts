import { ROAD_EVENT_TERMS } from '@guide/core/road-events';
import type { roadEvents as en } from '../en/road-events';

export const roadEvents: typeof en = {
  ...ROAD_EVENT_TERMS.hu,
  fields: {
    location: 'Helyszín',
    direction: 'Érintett forgalom',
    speedLimit: 'Sebességhatár',
    closedUntil: 'A lezárás vége',
    start: 'Kezdete',
    reported: 'Bejelentve',
    expiry: 'Eddig látható',
    confirmations: 'Megerősítések',
    lastConfirmed: 'Legutóbb: {{age}}',
    goneVotes: '„Már nincs” szavazatok',
  },
  report: {
    title: 'Bejelentés',
    signIn:
      'Tagként figyelmeztetheted a többi autóst a traffipaxokra, ellenőrzésekre, balesetekre és lezárásokra.',
    type: 'Az esemény típusa',
    unknownLimit: 'Nem tudom',
    isFixed: 'Telepített kamera',
    isFixedHint: 'Moderátori jóváhagyás után a térképen marad.',
    note: 'Megjegyzés (nem kötelező)',
    publicNoteHint: 'Mindenki láthatja.',
    privateNoteHint: 'Csak a moderátorok látják.',
    missing: {
      type: 'Válaszd ki, mit láttál.',
      position: 'Húzd a jelölőt a helyszínre.',
      endTime: 'Add meg, meddig tart a lezárás.',
    },
    submit: 'Bejelentés küldése',
    sent: 'Köszönjük a bejelentést!',
    queued: 'Elmentettük. Elküldjük, amint lesz internet.',
    duplicate: 'Már a térképen van. A bejelentésed megerősíti.',
  },
  rejections: {
    title: 'Elutasított bejelentés: {{type}}',
    outsideCoverage: 'Csak az alkalmazás által lefedett területről fogadunk bejelentést.',
    invalidPeriod: 'A kezdete vagy a vége érvénytelen.',
    suspended: 'A fiókodat felfüggesztettük.',
    eventEnded: 'Az esemény már véget ért.',
    other: 'A szerver nem fogadta el.',
    limitReached: 'Óránként 10 bejelentést küldhetsz. A többit később küldjük el.',
  },
  detail: { title: 'Útesemény', share: 'Megosztás', unnamedRoad: 'Névtelen út' },
  votes: {
    question: 'Még ott van?',
    confirm: 'Ott van',
    gone: 'Már nincs',
    ownVote: 'A szavazatod: {{vote}}',
    ownReport: 'Ezt te jelentetted be, így csak mások erősíthetik meg.',
    rejected: 'A szavazatodat nem fogadtuk el.',
  },
};
