import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { Car } from './car';
import { OBJECT_COLORS, Scene, SceneText } from './scene';

const { asphalt, blue, steel, white } = OBJECT_COLORS;

/** A car with the user's `plate` stands beside a parking sign. */
export function ParkingIllustration({ plate }: { plate: string }) {
  const { colors } = useTheme();
  return (
    <Scene minHeight={122}>
      <Path d="M66-10v-44M292-10v-54" stroke={steel} strokeWidth={5} />
      <Circle cx={66} cy={-66} r={26} fill={colors.primary} />
      <Rect x={272} y={-100} width={40} height={40} rx={8} fill={blue} />
      <SceneText x={292} y={-69} fontSize={30} fill={white}>
        P
      </SceneText>
      <Rect y={-14} width={360} height={14} fill={asphalt} />
      <Car transform="translate(180 -7)" plate={plate} />
    </Scene>
  );
}
