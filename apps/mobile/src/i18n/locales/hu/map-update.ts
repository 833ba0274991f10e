import type { mapUpdate as en } from '../en/map-update';

export const mapUpdate: typeof en = {
  undatedTitle: 'Térképadatok: ismeretlen dátum',
  datedTitle: 'Térképadatok: {{date}}',
  idle: 'Wifin automatikusan frissül.',
  downloading: 'Frissebb térkép letöltése: {{percent}}%',
  paused: 'A frissítés {{percent}}%-nál szünetel. Wifin folytatódik, amikor nem vezetsz.',
  failed: 'A frissítés megszakadt. Később wifin folytatódik.',
  diskFull: 'A frissebb térképhez szabadíts fel {{megabytes}} MB helyet a telefonodon.',
  appOutdated: 'Az új térképhez frissítsd az alkalmazást.',
};
