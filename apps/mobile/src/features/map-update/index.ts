export { MapUpdateBanner } from './map-update-banner';
export { MapUpdateRow } from './map-update-row';
