import {
  getCategoryIconGeometry,
  LEGEND,
  LEGEND_GLYPH_COLOR,
  STALE_LEGEND_COLOR,
  type LegendKind,
} from '@guide/design/map-style';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import Cctv from 'lucide-react-native/icons/cctv';
import Cigarette from 'lucide-react-native/icons/cigarette';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Construction from 'lucide-react-native/icons/construction';
import Cross from 'lucide-react-native/icons/cross';
import Fuel from 'lucide-react-native/icons/fuel';
import Hand from 'lucide-react-native/icons/hand';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Timer from 'lucide-react-native/icons/timer';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

const ICONS = {
  Banknote,
  Bike,
  Camera,
  Car,
  CarFront,
  Cctv,
  Cigarette,
  ClipboardCheck,
  Construction,
  Cross,
  Fuel,
  Hand,
  Landmark,
  MapPin,
  OctagonAlert,
  Shield,
  ShoppingBag,
  Siren,
  SquareParking,
  Timer,
  TrafficCone,
  TriangleAlert,
};

interface CategoryIconProps {
  kind: LegendKind;
  /** Replaces the legend's icon. */
  icon?: LucideIcon;
  size?: number;
  isStale?: boolean;
  /** Adds a white outline, for use on a map or a coloured background. */
  isOutlined?: boolean;
}

/** A decorative symbol: square for a place, round for a road event. */
export function CategoryIcon({ kind, icon, size = 36, isStale, isOutlined }: CategoryIconProps) {
  const Glyph = icon ?? ICONS[LEGEND[kind].iconName];
  const { cornerRadius, outlineWidth, glyphSize } = getCategoryIconGeometry(kind, size);
  return (
    <View
      aria-hidden
      style={[
        styles.key,
        {
          width: size,
          height: size,
          borderRadius: cornerRadius,
          borderWidth: isOutlined ? outlineWidth : 0,
          backgroundColor: isStale ? STALE_LEGEND_COLOR : LEGEND[kind].color,
        },
      ]}
    >
      <Glyph color={LEGEND_GLYPH_COLOR} size={glyphSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderColor: LEGEND_GLYPH_COLOR },
});
