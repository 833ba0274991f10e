import type { PromotionCategory } from '@guide/core/promotions';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, RADIUS } from './theme';

const CATEGORY_ICONS: Record<PromotionCategory, LucideIcon> = {
  fashion: Shirt,
  groceries: ShoppingBasket,
  dining: Utensils,
  health: HeartPulse,
  home: Sofa,
  electronics: Smartphone,
  sport: Dumbbell,
  automotive: CarFront,
  leisure: Ticket,
  services: Wrench,
};

/** The decorative symbol of a category, or of promotions in general. */
export function PromotionIcon({ category }: { category?: PromotionCategory }) {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Icon icon={category ? CATEGORY_ICONS[category] : Tag} color="onPrimary" size={20} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
}));
