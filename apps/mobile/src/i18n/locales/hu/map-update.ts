import type { mapUpdate as en } from '../en/map-update';

export const mapUpdate: typeof en = {
  undatedTitle: 'Térképadatok',
  datedTitle: 'Térképadatok: {{date}}',
  idle: 'Wifin automatikusan frissülnek.',
  available:
    'Új térkép ({{megabytes}} MB): koppints a letöltéshez. Lehet, hogy ez a wifi mobilnetet használ.',
  offer: 'Új térkép érhető el. Lehet, hogy ez a wifi mobilnetet használ.',
  download: 'Letöltés ({{megabytes}} MB)',
  downloading: 'Új térkép letöltése',
  paused: 'A frissítés {{percent}}%-nál szünetel. Wifin folytatódik, amikor nem vezetsz.',
  failed: 'A frissítés megszakadt. Később wifin folytatódik.',
  diskFull: 'Az új térképhez szabadíts fel {{megabytes}} MB helyet a telefonodon.',
  appOutdated: 'Az új térképhez frissítsd az alkalmazást.',
};
