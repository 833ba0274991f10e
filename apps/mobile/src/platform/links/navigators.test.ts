import { describe, expect, it } from 'vitest';
import { createNavigationUrl, NAVIGATOR_LINKS, selectWalkingNavigator } from './navigators';

const destination = { lat: 47.5, lon: 19.05 };
const origin = { lat: 46.9, lon: 18.04 };

describe('NAVIGATOR_LINKS', () => {
  it.each([
    ['ios', 'waze', 'driving', 'waze://?ll=47.5,19.05&navigate=yes'],
    ['ios', 'google', 'walking', 'comgooglemaps://?daddr=47.5,19.05&directionsmode=walking'],
    ['ios', 'apple', 'driving', 'https://maps.apple.com/?daddr=47.5,19.05&dirflg=d'],
    ['ios', 'apple', 'walking', 'https://maps.apple.com/?daddr=47.5,19.05&dirflg=w'],
    ['ios', 'osmand', 'driving', 'osmandmaps://navigate?lat=47.5&lon=19.05'],
    ['android', 'osmand', 'driving', 'osmand.navigation:q=47.5,19.05'],
    ['android', 'other', 'driving', 'geo:47.5,19.05?q=47.5,19.05'],
    [
      'android',
      'google',
      'driving',
      'https://www.google.com/maps/dir/?api=1&destination=47.5,19.05&travelmode=driving&dir_action=navigate',
    ],
    [
      'android',
      'organicMaps',
      'walking',
      'om://route?sll=46.9,18.04&saddr=&dll=47.5,19.05&daddr=&type=pedestrian',
    ],
  ] as const)('on %s, opens %s for %s', (system, navigatorId, travelMode, expectedUrl) => {
    const link = NAVIGATOR_LINKS[system][navigatorId];
    expect(link?.createUrl({ destination, origin, travelMode })).toBe(expectedUrl);
  });

  it('shows the destination in Organic Maps when there is no origin for a route', () => {
    const request = { destination, origin: null, travelMode: 'driving' } as const;
    expect(NAVIGATOR_LINKS.ios.organicMaps?.createUrl(request)).toBe('om://map?v=1&ll=47.5,19.05');
  });
});

describe('createNavigationUrl', () => {
  it.each([
    [undefined, 'waze://?ll=47.5,19.05&navigate=yes'],
    ['Milánó, B&B', 'waze://?q=Mil%C3%A1n%C3%B3%2C%20B%26B'],
  ])('with searchText %j returns %s', (searchText, expectedUrl) => {
    const request = {
      destination: { ...destination, searchText },
      origin,
      travelMode: 'driving',
    } as const;
    expect(createNavigationUrl(NAVIGATOR_LINKS.ios.waze!, request)).toBe(expectedUrl);
  });
});

describe('selectWalkingNavigator', () => {
  it.each([
    [['waze', 'google', 'apple'], 'waze', 'google'],
    [['waze', 'google', 'apple'], 'apple', 'apple'],
    [['waze', 'osmand'], 'osmand', 'osmand'],
    [['apple'], 'google', 'apple'],
    [[], null, undefined],
  ] as const)('of %j, with %s preferred, selects %s', (installedIds, preferredId, expectedId) => {
    expect(selectWalkingNavigator(installedIds, preferredId)).toBe(expectedId);
  });
});
