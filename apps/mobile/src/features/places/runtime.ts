export { placeTable } from './place-table';
