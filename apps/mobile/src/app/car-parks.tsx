export { CarParkFinderScreen as default } from '../features/discover';
