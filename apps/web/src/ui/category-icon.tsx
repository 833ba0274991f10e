import {
  getCategoryIconGeometry,
  LEGEND,
  LEGEND_GLYPH_COLOR,
  STALE_LEGEND_COLOR,
  type LegendKind,
} from '@guide/design/map-style';
import { Center } from '@mantine/core';
import * as legendIcons from './legend-icons';

interface CategoryIconProps {
  kind: LegendKind;
  size?: number;
  isStale?: boolean;
}

/** The coloured symbol of a category. It is decorative, so a text or a label must accompany it. */
export function CategoryIcon({ kind, size = 36, isStale = false }: CategoryIconProps) {
  const { cornerRadius, glyphSize } = getCategoryIconGeometry(kind, size);
  const Icon = legendIcons[LEGEND[kind].iconName];
  return (
    <Center
      component="span"
      flex="none"
      w={size}
      h={size}
      bdrs={cornerRadius}
      bg={isStale ? STALE_LEGEND_COLOR : LEGEND[kind].color}
    >
      <Icon size={glyphSize} color={LEGEND_GLYPH_COLOR} />
    </Center>
  );
}
