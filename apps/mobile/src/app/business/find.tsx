export { FindShopScreen as default } from '../../features/business';
