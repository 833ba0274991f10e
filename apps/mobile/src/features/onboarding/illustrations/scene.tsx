import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Text, type TextProps } from 'react-native-svg';
import { FONT_FAMILIES, useTheme } from '../../../ui';

const WIDTH = 360;
/** A lower scene would cut the sun and the cloud. */
const MIN_SKY_HEIGHT = 224;

/** Objects keep their colours in both themes. Only the sky and the land change. */
export const OBJECT_COLORS = {
  white: '#FFFFFF',
  black: '#14211A',
  asphalt: '#34423B',
  steel: '#7F8F86',
  yellow: '#FFC93C',
  red: '#D92D20',
  blue: '#1668C7',
};

export function SceneText(props: TextProps) {
  return (
    <Text
      fontFamily={FONT_FAMILIES.bold}
      textAnchor="middle"
      fill={OBJECT_COLORS.black}
      {...props}
    />
  );
}

function Sky() {
  const { colors, colorScheme } = useTheme();
  const isNight = colorScheme === 'dark';
  return (
    <>
      <Circle cx={296} cy={-202} r={20} fill={isNight ? colors.text : OBJECT_COLORS.yellow} />
      {isNight && <Circle cx={286} cy={-209} r={18} fill={colors.primarySurface} />}
      <Path
        d="M32-180a11 11 0 0 1 2-22a19 19 0 0 1 36-4a13 13 0 0 1 6 26Z"
        fill={OBJECT_COLORS.white}
        opacity={isNight ? 0.1 : 0.9}
      />
    </>
  );
}

/**
 * The landscape behind each illustration. `children` draw from x = 0 to 360, and from y = 0 at the
 * bottom up to `-minHeight`. A taller screen shows more sky.
 */
export function Scene({ minHeight, children }: { minHeight: number; children: ReactNode }) {
  const { colors } = useTheme();
  const scale = useWindowDimensions().width / WIDTH;
  const [heightDp, setHeightDp] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}
      style={{ flexGrow: 1, flexBasis: minHeight * scale, backgroundColor: colors.primarySurface }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 -600 ${WIDTH} 600`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {heightDp >= MIN_SKY_HEIGHT * scale && <Sky />}
        <G fill={colors.primary} fillOpacity={0.16}>
          <Path d="M0-92Q60-136 130-104T260-108T360-118V0H0Z" />
          <Path d="M0-64Q90-96 180-84T360-72V0H0Z" />
        </G>
        {children}
      </Svg>
    </View>
  );
}
