import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

/** Every road is within 22.5° of one of these, well inside the 45° tolerance of alerts. */
export const COMPASS_DIRECTIONS = [
  { name: 'north', heading: 0, icon: ArrowUp },
  { name: 'northEast', heading: 45, icon: ArrowUpRight },
  { name: 'east', heading: 90, icon: ArrowRight },
  { name: 'southEast', heading: 135, icon: ArrowDownRight },
  { name: 'south', heading: 180, icon: ArrowDown },
  { name: 'southWest', heading: 225, icon: ArrowDownLeft },
  { name: 'west', heading: 270, icon: ArrowLeft },
  { name: 'northWest', heading: 315, icon: ArrowUpLeft },
] as const;

export function getCompassDirection(heading: number) {
  return COMPASS_DIRECTIONS[Math.round(heading / 45)] ?? COMPASS_DIRECTIONS[0];
}
