export { ListingScreen as default } from '../../features/business';
