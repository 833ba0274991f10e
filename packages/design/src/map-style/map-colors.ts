// The base map is muted and has no red, so that pins and the watched road stand out.
const LIGHT_MAP_COLORS = {
  land: '#E9F1E3',
  builtUp: '#F2F1ED',
  park: '#CFE8C4',
  water: '#AAD7F0',
  boundary: '#9C7BB0',
  street: '#FFFFFF',
  streetCasing: '#DCDFD8',
  mainRoad: '#FFF3CC',
  mainRoadCasing: '#E3D5A8',
  motorway: '#BFC8D2',
  motorwayCasing: '#9CA8B5',
  label: '#14211A',
  minorLabel: '#66746C',
  labelHalo: '#FFFFFF',
  zone: '#1668C7',
  watchedRoad: '#1A73E8',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#18221E',
    builtUp: '#1E2623',
    park: '#1A3225',
    water: '#143547',
    boundary: '#7A628A',
    street: '#35413C',
    streetCasing: '#18221E',
    mainRoad: '#535C54',
    mainRoadCasing: '#18221E',
    motorway: '#5D6B78',
    motorwayCasing: '#18221E',
    label: '#EAF1EC',
    minorLabel: '#A0B1A7',
    labelHalo: '#0F1613',
    zone: '#7DB8FF',
    watchedRoad: '#4DA3FF',
  },
};
