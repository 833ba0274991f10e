const LIGHT_MAP_COLORS = {
  land: '#EEF3E8',
  builtUp: '#F7F4EE',
  park: '#D6E8C9',
  water: '#B5D9EE',
  boundary: '#9C7BB0',
  street: '#FFFFFF',
  streetCasing: '#D9D6CB',
  mainRoad: '#FBDD7E',
  mainRoadCasing: '#D9B552',
  motorway: '#E8826F',
  motorwayCasing: '#BC5644',
  label: '#14211A',
  minorLabel: '#52625A',
  labelHalo: '#FFFFFF',
  zone: '#1668C7',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#111A16',
    builtUp: '#18211D',
    park: '#172B1F',
    water: '#12303F',
    boundary: '#7A628A',
    street: '#303D36',
    streetCasing: '#111A16',
    mainRoad: '#6A5F33',
    mainRoadCasing: '#111A16',
    motorway: '#8A463B',
    motorwayCasing: '#111A16',
    label: '#EAF1EC',
    minorLabel: '#B4C3BA',
    labelHalo: '#0F1613',
    zone: '#6FB0FF',
  },
};
