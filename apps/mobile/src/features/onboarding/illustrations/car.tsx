import { G, Path, Rect } from 'react-native-svg';
import { OBJECT_COLORS, SceneText } from './scene';

const { black, blue, red, white, yellow } = OBJECT_COLORS;

/** A car from behind, 120 wide and 88 high. Its origin is on the ground, between the wheels. */
export function Car({ transform, plate }: { transform: string; plate?: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-52-16h22v12a4 4 0 0 1-4 4h-14a4 4 0 0 1-4-4ZM30-16h22v12a4 4 0 0 1-4 4h-14a4 4 0 0 1-4-4Z"
        fill={black}
      />
      <Path
        d="M-32-88h64q8 0 11 8l8 22h9a4 4 0 0 1 0 8h-3q3 4 3 10v22q0 8-8 8h-104q-8 0-8-8v-22q0-6 3-10h-3a4 4 0 0 1 0-8h9l8-22q3-8 11-8Z"
        fill={yellow}
      />
      <Path d="M-30-81h60q4 0 6 5l6 19h-84l6-19q2-5 6-5Z" fill={black} />
      <Path d="M4-81h14l-18 24h-14Z" fill={white} opacity={0.14} />
      <Path d="M-51-45h15M36-45h15" stroke={red} strokeWidth={8} strokeLinecap="round" />
      <Rect x={-32} y={-35} width={64} height={17} rx={3} fill={white} />
      <Path d="M-25-35v17h-4q-3 0-3-3v-11q0-3 3-3Z" fill={blue} />
      {plate ? (
        <SceneText x={3.5} y={-22.5} fontSize={Math.min(11, 84 / plate.length)}>
          {plate}
        </SceneText>
      ) : null}
    </G>
  );
}
