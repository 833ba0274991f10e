import { formatPhotoUrl } from '@guide/core/contracts/photos';
import type { Place } from '@guide/core/places';
import { Image } from 'expo-image';
import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useRuntime } from '../../../hooks/use-runtime';
import { RADIUS } from '../../../ui';
import { LANDSCAPE, PALETTES, SCENES, type SceneName } from './scenes';

/** A lesser sight of unknown type is as likely a statue or a spring as a building. */
const MIN_LANDMARK_SIGNIFICANCE = 4;
/** Each pattern is tested on an event's name and venue. */
const EVENT_SCENES: [RegExp, SceneName][] = [
  [/koncert|hangverseny|színház|opera/i, 'theatre'],
  [/kiállítás|tárlat|múzeum/i, 'museum'],
  [/stadion|aréna/i, 'stadium'],
];

function getSceneName({ category, event, sight, name, address }: Place): SceneName {
  if (category === 'cycling') return 'cycling';
  if (event)
    return EVENT_SCENES.find(([pattern]) => pattern.test(`${name} ${address}`))?.[1] ?? 'event';
  if (!sight || (sight.type === 'landmark' && sight.significance < MIN_LANDMARK_SIGNIFICANCE))
    return 'signpost';
  return sight.type;
}

/** Draws the type of `place`. Its name selects the variant, so that neighbours differ. */
function Illustration({ place }: { place: Place }) {
  const gradientId = useId();
  const variant = [...place.name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const palette = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const { body, openings, lines } = SCENES[getSceneName(place)];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.sky} />
          <Stop offset="0.7" stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="160" height="100" fill={`url(#${gradientId})`} />
      <G transform={variant % 2 === 0 ? undefined : 'matrix(-1 0 0 1 160 0)'}>
        <Circle cx="122" cy={24 + (variant % 7) * 3} r="11" fill={palette.light} />
        <Path d={LANDSCAPE.cloud} fill="#FFFFFF" opacity={0.7} />
        <Path d={LANDSCAPE.hills} fill={palette.hills} />
        <Path d={LANDSCAPE.ground} fill={palette.body} />
        {body !== undefined && <Path d={body} fill={palette.body} />}
        {openings !== undefined && <Path d={openings} fill={palette.light} />}
        {lines !== undefined && (
          <Path
            d={lines}
            fill="none"
            stroke={palette.body}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
      </G>
    </Svg>
  );
}

/** The first photo of a sight or an event, over an illustration that remains if there is none. */
export function PlacePicture({ place, style }: { place: Place; style: StyleProp<ViewStyle> }) {
  const { apiUrl } = useRuntime().platform;
  const photoId = place.photos?.[0];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Illustration place={place} />
      {photoId !== undefined && (
        <Image
          source={formatPhotoUrl(apiUrl, photoId, 'thumbnail')}
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: RADIUS.control } });
