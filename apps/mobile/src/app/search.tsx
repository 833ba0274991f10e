export { SearchScreen as default } from '../features/places';
