export { PlacePromotions } from './place-promotions';
export { PromotionRow } from './promotion-row';
export { PromotionsLink } from './promotions-link';
export { PromotionsScreen } from './promotions-screen';
export { usePlacePromotions } from './use-promotions';
