export { PromotionScreen as default } from '../../features/business';
