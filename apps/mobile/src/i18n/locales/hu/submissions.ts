import * as shared from '@guide/design/texts/hu';
import type { submissions as en } from '../en/submissions';

export const submissions: typeof en = {
  title: 'Beküldéseim',
  signIn: 'Tagként követheted a beküldött helyeket, programokat és közúti bejelentéseket.',
  sections: { moderated: 'Jóváhagyásra beküldve', roadReports: 'Közúti bejelentések' },
  empty: {
    title: 'Még nem küldtél be semmit',
    message: 'Itt látod majd a beküldött helyek, programok és közúti bejelentések állapotát.',
  },
  types: {
    ...shared.submissionTypes,
    revision: 'Adatmódosítás',
    claim: 'Üzlet átvétele',
    goneCamera: 'Megszűnt traffipax',
    goneEvent: 'Megszűnt közúti esemény',
  },
  statuses: {
    queued: 'Küldésre vár',
    uploadRejected: 'Nem ment el',
    pending: 'Jóváhagyásra vár',
    approved: 'Jóváhagyva',
    rejected: shared.statuses.rejected,
    removed: shared.statuses.removed,
  },
  statusHints: {
    queued: 'Elmentettük a telefonon. Elküldjük, amint a szerver elérhető.',
    pending: 'Csak te és a moderátorok látjátok. A döntésről értesítünk.',
    liveReport: 'A bejelentésed már megjelent a térképen. Jóváhagyás után tovább marad fent.',
  },
  reason: 'Indoklás: {{reason}}',
  actions: {
    correct: 'Javítás és újraküldés',
    open: 'Nyilvános oldal megtekintése',
    withdraw: 'Visszavonás',
  },
  withdrawal: {
    title: 'Törlöd ezt a beküldést?',
    message: 'A megadott adatokat nem lehet visszaállítani.',
  },
  form: {
    name: shared.fields.name,
    category: shared.fields.category,
    description: 'Leírás (nem kötelező)',
    location: shared.fields.location,
    pin: 'Helye a térképen',
    pinRequired: 'Mozgasd a térképet úgy, hogy a jelölő a helyszínre mutasson.',
    pinStreet: 'A jelölő itt áll: {{street}}.',
    addressHint: 'Település, utca, házszám',
    invalid: 'Ellenőrizd a megjelölt mezőket.',
    submit: 'Beküldés jóváhagyásra',
  },
  proposal: {
    title: 'Új hely vagy program',
    signIn: 'Tagként felveheted a hiányzó helyeket és programokat.',
    type: 'Mit szeretnél felvenni?',
    kinds: { attraction: 'Kultúra, szabadidő', cycling: 'Kerékpáros' },
    address: 'Cím (nem kötelező)',
    start: 'Kezdete',
    end: 'Vége',
    startRequired: 'Add meg, mikor kezdődik.',
    endInvalid: 'A vége a kezdés utáni, jövőbeli időpont legyen.',
  },
};
