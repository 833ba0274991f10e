export { isBankAtm, type BankId } from './banks/banks';
export { useOwnBank } from './banks/use-own-bank';
export { CardProgramLogo } from './card-program-logo';
export { DestinationScreen } from './destination/destination-screen';
export { PlaceContent } from './detail/place-detail';
export { PlaceAttributes } from './detail/place-attributes';
export { PlaceScreen } from './detail/place-screen';
export { DiscountFigure } from './discount-figure';
export { useEventDateFormatter } from './hooks/use-event-date-formatter';
export { useEvents } from './hooks/use-events';
export { usePlace } from './hooks/use-place';
export { usePlaceAddress } from './hooks/use-place-address';
export { usePlaceQuery } from './hooks/use-place-query';
export { useSearchOrigin } from './hooks/use-search-origin';
export { CategoryList } from './list/category-list';
export { CategoryScreen } from './list/category-screen';
export { MapToggleButton } from './list/map-toggle-button';
export { OriginNote, PlaceList } from './list/place-list';
export { PlaceRow } from './list/place-row';
export { PlaceSearchBar } from './list/place-search-bar';
export { usePlaceSearch, type PlaceSearch } from './list/use-place-search';
export { PlacePicture } from './picture/place-picture';
export { PlaceHeader } from './place-header';
export {
  createPlaceDestination,
  createPlaceMarker,
  formatCarParkTariff,
  getPlaceName,
  getPlaceType,
} from './place-labels';
export { getPlaceHref, openCategory, openPlace } from './place-routes';
export { FavoriteButtons } from './search/favorites';
export { SearchButton } from './search/search-button';
export { SearchScreen } from './search/search-screen';
