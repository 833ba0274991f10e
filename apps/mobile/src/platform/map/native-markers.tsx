import type { Coordinates } from '@guide/core/geo';
import type { MapColors } from '@guide/design/map-style';
import { Image, Platform, StyleSheet, Text, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../assets/markers';
import {
  CAPTION_APPEARANCE,
  MARKER_TOUCH_SIZE_DP,
  TEXT_LABEL_APPEARANCE,
} from './marker-appearance';
import { toLatLng } from './native-camera';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAPTION_SIZE = {
  width: CAPTION_APPEARANCE.width,
  height: CAPTION_APPEARANCE.offset + 2 * CAPTION_APPEARANCE.lineHeight + 2,
};

/** Google Maps reads `anchor`, which must lie within the view. Apple Maps reads `centerOffset`. */
function getAnchorProps(anchor: typeof CENTER_ANCHOR, size: typeof CAPTION_SIZE) {
  const centerOffset = { x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height };
  return { anchor, centerOffset };
}

interface ImageMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  position: Coordinates;
  imageName: string;
  sizeDp?: number;
}

/**
 * A marker with a React child is slow on Android. On iOS it needs one: the `image` prop is loaded
 * through the legacy bridge, which no longer exists.
 */
export function ImageMarker({
  position,
  imageName,
  sizeDp = MARKER_TOUCH_SIZE_DP,
  anchor = CENTER_ANCHOR,
  ...markerProps
}: ImageMarkerProps) {
  const image = MARKER_IMAGES[imageName];
  const size = { width: sizeDp, height: sizeDp };
  const hasChildImage = Platform.OS === 'ios';
  return (
    <Marker
      coordinate={toLatLng(position)}
      image={hasChildImage ? undefined : image}
      tracksViewChanges={false}
      stopPropagation
      {...getAnchorProps(anchor, size)}
      {...markerProps}
    >
      {hasChildImage && <Image source={image} style={size} alt={markerProps.accessibilityLabel} />}
    </Marker>
  );
}

/** Android draws a text into a bitmap only after a layout, so its `key` must cover text and theme. */
interface TextMarkerProps {
  position: Coordinates;
  text: string;
  colors: MapColors;
}

export function LabelMarker({ position, text, colors }: TextMarkerProps) {
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={TEXT_LABEL_APPEARANCE.zIndex}
      accessibilityLabel={text}
    >
      <View
        collapsable={false}
        style={[styles.label, { borderColor: colors.zone, backgroundColor: colors.labelHalo }]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.labelText, { color: colors.zone }]}
        >
          {text}
        </Text>
      </View>
    </Marker>
  );
}

/** Its view has a fixed size, since `centerOffset` depends on it. */
export function CaptionMarker({
  position,
  text,
  colors,
  onPress,
}: TextMarkerProps & { onPress: () => void }) {
  return (
    <Marker
      coordinate={toLatLng(position)}
      zIndex={CAPTION_APPEARANCE.zIndex}
      stopPropagation
      onPress={onPress}
      {...getAnchorProps({ x: 0.5, y: 0 }, CAPTION_SIZE)}
    >
      <View aria-hidden collapsable={false} style={styles.caption}>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.captionText, { color: colors.label, textShadowColor: colors.labelHalo }]}
        >
          {text}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    height: TEXT_LABEL_APPEARANCE.height,
    paddingHorizontal: TEXT_LABEL_APPEARANCE.padding,
    borderRadius: TEXT_LABEL_APPEARANCE.cornerRadius,
    borderWidth: TEXT_LABEL_APPEARANCE.outlineWidth,
  },
  labelText: { fontSize: TEXT_LABEL_APPEARANCE.fontSize, fontWeight: 'bold' },
  caption: { ...CAPTION_SIZE, paddingTop: CAPTION_APPEARANCE.offset },
  captionText: {
    fontSize: CAPTION_APPEARANCE.fontSize,
    lineHeight: CAPTION_APPEARANCE.lineHeight,
    fontWeight: '600',
    textAlign: 'center',
    // iOS draws no shadow without an offset.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
});
