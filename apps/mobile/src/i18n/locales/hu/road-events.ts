import * as shared from '@guide/design/texts/hu';
import type { roadEvents as en } from '../en/road-events';

export const roadEvents: typeof en = {
  types: shared.roadEventTypes,
  subtypes: shared.roadEventSubtypes,
  badges: shared.roadEventBadges,
  directions: shared.directions,
  fields: {
    ...shared.roadEventFields,
    location: shared.fields.location,
    start: 'Kezdete',
    reported: 'Bejelentve',
    added: 'Térképre került',
    lastConfirmed: 'Legutóbb: {{age}}',
  },
  report: {
    ...shared.roadEventReport,
    title: 'Bejelentés',
    signIn:
      'Tagként figyelmeztetheted a többi autóst a traffipaxokra, ellenőrzésekre, balesetekre és lezárásokra.',
    type: shared.roadEventFields.type,
    directionHint: 'Merre halad a térképen az érintett forgalom?',
    closureHint: '7 nap fölött moderátori jóváhagyás kell.',
    isFixed: shared.submissionTypes.fixedCamera,
    note: shared.fields.optionalNote,
    publicNoteHint: 'Mindenki láthatja.',
    privateNoteHint: 'Csak a moderátorok látják.',
    missing: {
      type: 'Válaszd ki, mit láttál.',
      position: 'Jelöld meg a helyszínt a térképen.',
      endTime: 'Add meg, meddig tart a lezárás.',
    },
    queued: 'Elmentettük. Elküldjük, amint lesz internet.',
    queuedUntilUpdate: 'Elmentettük. Az alkalmazás frissítése után küldjük el.',
    duplicate: 'Már a térképen van. A bejelentésed megerősíti.',
  },
  rejections: {
    title: 'Elutasított bejelentés: {{type}}',
    limitReached: 'Óránként 10 bejelentést küldhetsz. A többit később küldjük el.',
  },
  detail: { ...shared.roadEventLabels, share: 'Megosztás' },
  votes: {
    ...shared.roadEventVotes,
    ownVote: 'A szavazatod: {{vote}}',
    rejected: 'A szavazatodat nem fogadtuk el.',
  },
};
