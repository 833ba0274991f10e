export { useWalkingNavigation } from './use-walking-navigation';
