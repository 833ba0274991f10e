import { MAP_COLORS, type MapColors } from '@guide/design/map-style';
import type { MapStyleElement } from 'react-native-maps';

function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  const colorRules = [
    ['all', 'geometry', colors.land],
    ['all', 'labels.text.fill', colors.minorLabel],
    ['all', 'labels.text.stroke', colors.labelHalo],
    ['administrative.country', 'geometry.stroke', colors.boundary],
    ['administrative.locality', 'labels.text.fill', colors.label],
    ['landscape.man_made', 'geometry', colors.builtUp],
    ['poi.park', 'geometry', colors.park],
    ['water', 'geometry', colors.water],
    ['road', 'geometry.fill', colors.street],
    ['road', 'geometry.stroke', colors.streetCasing],
    ['road.highway', 'geometry.fill', colors.mainRoad],
    ['road.highway.controlled_access', 'geometry.fill', colors.motorway],
  ];
  return [
    ...colorRules.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    // The provider's own symbols could be mistaken for the app's markers.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}

/** Android reads `userInterfaceStyle` only when a map is created, but applies a style at any time. */
export const GOOGLE_MAP_STYLES = {
  light: createGoogleMapStyle(MAP_COLORS.light),
  dark: createGoogleMapStyle(MAP_COLORS.dark),
};
