export { CategoryScreen as default } from '../../features/places';
