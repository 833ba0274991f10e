import { expect, it } from 'vitest';
import type { OsmTags } from './osm-feature';
import { extractSight } from './sight-tags';

it.each<[OsmTags, string]>([
  [{ name: 'Barcza-kastély' }, 'castle'],
  [{ name: 'Barcza-kastély', tourism: 'museum' }, 'museum'],
  [{ name: 'Szent Gellért Gyógyfürdő és Uszoda' }, 'bath'],
  [{ name: 'Római Fürdő szurdok' }, 'landmark'],
  [{ name: 'Református templom' }, 'church'],
  [{ name: 'Árokfői templomrom' }, 'ruins'],
  [{ name: 'Monostori erőd, Komárom' }, 'landmark'],
  [{ name: 'Hősök temploma', amenity: 'place_of_worship', religion: 'jewish' }, 'landmark'],
  [{ name: 'Óbudai zsinagóga', amenity: 'place_of_worship' }, 'landmark'],
  [{ name: 'Szegedi dóm' }, 'church'],
  [{ name: 'Biodóm' }, 'landmark'],
  [{ name: 'Huszár szobor' }, 'monument'],
  [{ name: 'Kódisállásos ház Bagladon' }, 'house'],
  [{ name: 'Országház' }, 'landmark'],
])('reads the attraction %o as a %s', (tags, expectedType) => {
  expect(extractSight({ tourism: 'attraction', ...tags }).type).toBe(expectedType);
});

it('ranks attractions without other tags by what their names say', () => {
  const names = ['Pécsi Székesegyház', 'Pálos templom', 'Reök-palota', 'Lakatfal'];
  expect(names.map((name) => extractSight({ tourism: 'attraction', name }).significance)).toEqual([
    3, 1, 1, 0,
  ]);
});

it('ranks a basilica above another place of worship', () => {
  const significances = ['Szent István-bazilika', 'Teréz-templom'].map(
    (name) => extractSight({ amenity: 'place_of_worship', name }).significance,
  );
  expect(significances).toEqual([2, 0]);
});
