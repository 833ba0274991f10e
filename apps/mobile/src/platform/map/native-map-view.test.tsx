import { BUDAPEST_CENTER } from '@guide/core/geo';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapComponentProps, MapHandle } from './map-component';
import { NativeMap } from './native-map';
import { NativeOverlays } from './native-overlays';

const IS_IOS = Platform.OS === 'ios';
const MAP_PROPS: MapComponentProps = {
  label: 'Map',
  colorScheme: 'light',
  initialCamera: { center: BUDAPEST_CENTER, zoom: 16, headingDegrees: 350 },
  isFollowing: true,
  isInteractive: false,
};

jest.useFakeTimers();

test('a marker has its image as a child on iOS, and as a prop on Android', () => {
  render(<NativeOverlays {...MAP_PROPS} userPosition={BUDAPEST_CENTER} />);

  const marker = screen.UNSAFE_getByType(Marker);
  expect(marker.findAllByType(Image)).toHaveLength(IS_IOS ? 1 : 0);
  expect(marker.props.image === undefined).toBe(IS_IOS);
});

test('a following map takes a second to turn, by the shorter way', () => {
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockReturnValue();
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockReturnValue();
  const mapRef = createRef<MapHandle>();
  render(<NativeMap {...MAP_PROPS} ref={mapRef} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');

  mapRef.current?.moveCamera({ ...MAP_PROPS.initialCamera, headingDegrees: 30 });

  expect(screen.UNSAFE_getByType(MapView).props.rotateEnabled).toBe(true);
  if (IS_IOS) {
    jest.advanceTimersByTime(500);
    expect(setCamera.mock.lastCall?.[0].heading).toBeCloseTo(10, 0);
    jest.advanceTimersByTime(600);
    expect(setCamera.mock.lastCall?.[0].heading).toBe(30);
  } else {
    expect(animateCamera.mock.lastCall).toMatchObject([{ heading: 30 }, { duration: 1000 }]);
  }
});
