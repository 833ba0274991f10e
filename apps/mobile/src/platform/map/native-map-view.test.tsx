import { BUDAPEST_CENTER } from '@guide/core/geo';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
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

test('a caption hangs below its position on both providers, and opens its marker', () => {
  const marker = {
    ...BUDAPEST_CENTER,
    id: '1',
    kind: 'place:shop',
    label: 'Bolt',
    caption: 'Bolt',
  } as const;
  const onMarkerPress = jest.fn();
  render(<NativeOverlays {...MAP_PROPS} markers={[marker]} onMarkerPress={onMarkerPress} />);

  const [caption] = screen.UNSAFE_getAllByType(Marker);
  fireEvent(caption, 'press');

  expect(caption.props).toMatchObject({ anchor: { x: 0.5, y: 0 }, centerOffset: { x: 0, y: 23 } });
  expect(onMarkerPress).toHaveBeenCalledWith(marker);
});

test('the watched road is drawn only when it has a segment', () => {
  render(<NativeOverlays {...MAP_PROPS} watchedRoad={[BUDAPEST_CENTER]} />);
  expect(screen.UNSAFE_queryAllByType(Polyline)).toHaveLength(0);

  screen.rerender(
    <NativeOverlays {...MAP_PROPS} watchedRoad={[BUDAPEST_CENTER, { lat: 47.6, lon: 19 }]} />,
  );
  expect(screen.UNSAFE_getAllByType(Polyline)[0].props.coordinates[1]).toEqual({
    latitude: 47.6,
    longitude: 19,
  });
});

test('a following map is tilted, and takes a second to turn, by the shorter way', () => {
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockReturnValue();
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockReturnValue();
  const mapRef = createRef<MapHandle>();
  render(<NativeMap {...MAP_PROPS} ref={mapRef} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  expect(setCamera.mock.lastCall?.[0]).toMatchObject({ heading: 350, pitch: 50 });
  expect(animateCamera).not.toHaveBeenCalled();

  mapRef.current?.moveCamera({ ...MAP_PROPS.initialCamera, headingDegrees: 30 });

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    rotateEnabled: true,
    pitchEnabled: true,
  });
  if (IS_IOS) {
    jest.advanceTimersByTime(500);
    expect(setCamera.mock.lastCall?.[0].heading).toBeCloseTo(10, 0);
    jest.advanceTimersByTime(600);
    expect(setCamera.mock.lastCall?.[0]).toMatchObject({ heading: 30, pitch: 50 });
  } else {
    expect(animateCamera.mock.lastCall).toMatchObject([
      { heading: 30, pitch: 50 },
      { duration: 1000 },
    ]);
  }
});
