export { CarParkFinderScreen } from './car-park-finder-screen';
export { DiscoverScreen } from './discover-screen';
export { LeisureScreen } from './leisure-screen';
