export { CardConflictsScreen } from './conflicts/conflicts-screen';
export { CardScreen } from './detail/card-screen';
export { AddCardScreen } from './form/add-card-screen';
export { EditCardScreen } from './form/edit-card-screen';
export { WalletScreen } from './grid/wallet-screen';
export { useShopCardMatcher, useWalletCards } from './hooks/use-wallet-cards';
export { NearbyCardButton } from './nearby-card-button';
export { PlaceCardOffer } from './place-card-offer';
export { CardTransferScreen } from './transfer-screen';
