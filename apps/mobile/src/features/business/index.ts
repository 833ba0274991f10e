export { ClaimScreen } from './claim/claim-screen';
export { FindShopScreen } from './claim/find-shop-screen';
export { OwnershipRow } from './claim/ownership-row';
export { ListingScreen } from './listing/listing-screen';
export { BusinessScreen } from './overview/business-screen';
export { ShopScreen } from './overview/shop-screen';
export { PromotionScreen } from './promotion/promotion-screen';
