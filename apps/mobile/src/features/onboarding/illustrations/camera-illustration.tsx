import { Circle, Path, Rect } from 'react-native-svg';
import { Car } from './car';
import { OBJECT_COLORS, Scene, SceneText } from './scene';

const { asphalt, black, red, steel, white } = OBJECT_COLORS;

/** A car approaches a speed limit sign and a camera. */
export function CameraIllustration() {
  return (
    <Scene minHeight={160}>
      <Path d="M50 0Q130-56 198-82h14Q218-50 290 0Z" fill={asphalt} />
      <Path
        d="M176-44Q188-66 205-82"
        stroke={white}
        strokeWidth={2}
        strokeDasharray="9 7"
        fill="none"
      />
      <Path d="M58-22v-64M292-28v-80" stroke={steel} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={58} cy={-104} r={23} fill={white} stroke={red} strokeWidth={7} />
      <SceneText x={58} y={-96} fontSize={23}>
        50
      </SceneText>
      <Rect x={270} y={-148} width={44} height={52} rx={10} fill={red} />
      <Circle cx={292} cy={-128} r={10} fill={black} stroke={white} strokeWidth={4} />
      <Rect x={283} y={-110} width={18} height={6} rx={3} fill={white} />
      <Path
        d="M258-134q-7 12 0 24M246-142q-12 20 0 40"
        stroke={red}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Car transform="translate(176 -6) scale(0.62)" />
    </Scene>
  );
}
