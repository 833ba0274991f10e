export { MapUpdateRow } from './map-update-row';
