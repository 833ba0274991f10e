import type * as en from '../en/back-office-sources';

export const sources: typeof en.sources = {
  title: 'Források',
  description:
    'Hivatalos közúti események, programnaptárak és kerékpáros hírek, amelyek moderálás nélkül jelennek meg. Forrást csak a szerver üzemeltetője vehet fel vagy törölhet.',
  empty:
    'Még nincs forrás, így az autósok csak a tagok jelzéseit látják. Kérd meg az üzemeltetőt, hogy vegyen fel egyet.',
  staleTitle: 'Elavult: {{names}}',
  staleMessage:
    'Innen nem érkezik új adat, és lejárnak azok a közúti eseményei, amelyeknek nincs megadva a vége. Szólj a szerver üzemeltetőjének.',
  map: {
    title: 'Térképadatok: {{date}} ({{age}})',
    undatedTitle: 'Ismeretlen dátumú térképadatok, betöltve: {{age}}',
    published: 'Közzétéve: {{time}}. A telefonok wifin töltik le.',
    stale:
      'A térkép elavult, így hiányoznak róla az újabb utak és sebességhatárok. Szólj a szerver üzemeltetőjének.',
    missing:
      'A telefonok még nem tudnak térképet letölteni. Kérd meg az üzemeltetőt, hogy frissítse a térképet.',
  },
  name: 'Forrás',
  recordTypes: { 'road-events': 'Közúti események', events: 'Programok és közlemények' },
  state: 'Állapot',
  states: { current: 'Friss', failing: 'Újrapróbáljuk', stale: 'Elavult' },
  fromFile: 'Fájlból',
  updated: 'Frissítve',
  never: 'Még soha',
  interval: 'Lekérés {{intervalMinutes}} percenként',
  imported: 'Betöltve',
  omitted: '{{skippedCount}} kihagyva, {{invalidCount}} hibás',
  lastError: 'Utolsó hiba',
  errors: {
    network: 'Nem volt elérhető',
    timeout: 'Nem válaszolt időben',
    'http-status': 'Hibával válaszolt',
    'too-large': 'A tartalma túl nagy',
    'invalid-content': 'A tartalma hiányos vagy olvashatatlan',
    outdated: 'A korábbinál régebbi adatot küldött',
    internal: 'A tartalmát nem sikerült feldolgozni',
  },
  details: 'Technikai részletek: {{name}}',
};
