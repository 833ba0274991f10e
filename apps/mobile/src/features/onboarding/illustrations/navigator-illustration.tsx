import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useFormatter } from '../../../hooks/use-formatter';
import { useTheme } from '../../../ui';
import { OBJECT_COLORS, Scene, SceneText } from './scene';

const { asphalt, blue, red, white } = OBJECT_COLORS;

/** An alert sounds over the route of a navigation app. */
export function NavigatorIllustration() {
  const { t } = useTranslation('onboarding');
  const { formatDistance } = useFormatter();
  const { colors } = useTheme();
  return (
    <Scene minHeight={190}>
      <Rect
        x={112}
        y={-182}
        width={136}
        height={220}
        rx={24}
        fill={colors.background}
        stroke={asphalt}
        strokeWidth={7}
      />
      <Path d="M116-96h128M116-44h128M146-178V0M216-178V0" stroke={colors.border} strokeWidth={7} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M180 0v-96h36v-60" stroke={blue} strokeWidth={9} />
        <Path
          d="M72-146q-7 12 0 24M58-156q-13 22 0 44M288-146q7 12 0 24M302-156q13 22 0 44"
          stroke={colors.primary}
          strokeWidth={5}
        />
        <Path d="M180-58l14 32-14-8-14 8Z" fill={blue} stroke={white} strokeWidth={3} />
      </G>
      <Rect x={86} y={-162} width={188} height={56} rx={16} fill={red} />
      <Circle cx={116} cy={-134} r={19} fill={white} />
      <SceneText x={116} y={-127} fontSize={20}>
        50
      </SceneText>
      <SceneText x={146} y={-139} fontSize={14} fill={white} textAnchor="start">
        {t('alerts.exampleType')}
      </SceneText>
      <SceneText x={146} y={-117} fontSize={22} fill={white} textAnchor="start">
        {formatDistance(400)}
      </SceneText>
    </Scene>
  );
}
