export { ShopScreen as default } from '../../../features/business';
