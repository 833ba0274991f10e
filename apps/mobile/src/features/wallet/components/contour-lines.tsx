import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CONTOUR_PATH = [
  'M58-4C62 22 84 24 92 48S118 100 164 98V-4z',
  'M84-4C88 16 104 20 111 38S134 74 164 72V-4z',
  'M108-4C112 10 123 15 128 27S146 49 164 48V-4z',
  'M132-4C137 10 146 26 164 25V-4z',
].join('');

/** Fills its parent with the contour lines of a map, the pattern on every card. */
export function ContourLines({ color }: { color: string }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMaxYMin slice">
        <Path
          d={CONTOUR_PATH}
          fill="none"
          stroke={color}
          strokeOpacity={0.22}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
