import { LEGEND_COLORS, STALE_LEGEND_COLOR, type LegendKind } from '@guide/core/map-style';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import Cctv from 'lucide-react-native/icons/cctv';
import Cigarette from 'lucide-react-native/icons/cigarette';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Construction from 'lucide-react-native/icons/construction';
import Cross from 'lucide-react-native/icons/cross';
import Landmark from 'lucide-react-native/icons/landmark';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

const GLYPH_COLOR = '#FFFFFF';

const LEGEND_ICONS: Record<LegendKind, LucideIcon> = {
  'place:atm': Banknote,
  'place:tobacco': Cigarette,
  'place:pharmacy': Cross,
  'place:police': Shield,
  'place:shop': ShoppingBag,
  'place:carpark': SquareParking,
  'place:attraction': Landmark,
  'place:cycling': Bike,
  'event:speedcam': Camera,
  'event:superSpeedcam': Cctv,
  'event:police': Siren,
  'event:authorityCheck': ClipboardCheck,
  'event:accident': TriangleAlert,
  'event:closure': Construction,
  car: CarFront,
};

interface LegendKeyProps {
  kind: LegendKind;
  size?: number;
  isStale?: boolean;
  /** Adds a white outline, for use on a map or a coloured background. */
  isOutlined?: boolean;
}

/** A decorative symbol: square for a place, round for a road event. */
export function LegendKey({ kind, size = 36, isStale, isOutlined }: LegendKeyProps) {
  const Glyph = LEGEND_ICONS[kind];
  return (
    <View
      aria-hidden
      style={[
        styles.key,
        {
          width: size,
          height: size,
          borderRadius: kind.startsWith('event:') ? size / 2 : size / 6,
          borderWidth: isOutlined ? size / 16 : 0,
          backgroundColor: isStale ? STALE_LEGEND_COLOR : LEGEND_COLORS[kind],
        },
      ]}
    >
      <Glyph color={GLYPH_COLOR} size={Math.round(size * 0.58)} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderColor: GLYPH_COLOR },
});
