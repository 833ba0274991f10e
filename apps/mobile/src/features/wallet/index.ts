export { CardRequestScreen } from './card-request/card-request-screen';
export { CardConflictsScreen } from './conflicts-screen';
export { CardScreen } from './detail/card-screen';
export { AddCardScreen } from './form/add-card-screen';
export { EditCardScreen } from './form/edit-card-screen';
export { WalletScreen } from './grid/wallet-screen';
export { useShopCardMatcher, useWalletCards } from './hooks/use-wallet-cards';
export { PlaceCardOffer } from './place-card-offer';
export { CardTransferScreen } from './transfer-screen';
