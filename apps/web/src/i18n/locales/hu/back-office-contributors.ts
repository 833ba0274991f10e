import * as shared from '@guide/design/texts/hu';
import type * as en from '../en/back-office-contributors';

export const contributors: typeof en.contributors = {
  unusualActivity: 'Szokatlan tevékenység',
  voters: 'Szavazók',
  account: 'Fiók',
  deletedAccount: 'Törölt fiók ({{code}})',
  joined: 'Csatlakozott: {{date}}',
  aliases: 'További címek: {{aliasCount}}',
  activity: 'Tevékenység',
  lastWeek: 'Elmúlt 7 nap',
  reports: 'Jelzések: {{reportCount}}',
  events: 'Események',
  selectAll: 'Összes kijelölése',
  selected: '{{selectedCount}} kijelölve',
  truncated:
    '{{totalCount}} közül {{shownCount}} látszik. A többi akkor jelenik meg, ha ezekről döntöttél.',
  accept: 'Rendben van',
  undo: 'Tevékenység visszavonása',
  undoHint:
    'Visszavonjuk a szavazataikat, a jóvá nem hagyott jelzéseiket és a jóváhagyásra váró beküldéseiket. Az általuk leszavazott események visszakerülnek. Az indoklást látni fogják.',
  shouldSuspend: 'A még létező fiókokat is felfüggesztem',
  contributions: {
    report: 'Ő jelezte',
    confirm: shared.roadEventVotes.confirm,
    gone: shared.roadEventVotes.gone,
  },
  signals: {
    manyReports: 'Egy óra alatt 10, vagy egy nap alatt 30 jelzés',
    manyClosures: '5 lezárás egy nap alatt',
    manyGoneVotes: '10 „Már nincs” szavazat egy nap alatt',
    newAccount: 'Lezárások vagy „Már nincs” szavazatok az első napon',
    heldReport: 'Visszatartott jelzése van',
    deletedAccount: 'Jelzés vagy szavazás után hamar törölték',
  },
};
