export { openAddressIndex, type AddressIndex, type AddressMatch } from './address-index';
export { getDistanceCost, LOCATED_CONTEXT_WEIGHT, MATCH_COSTS, MAX_COST_GAP } from './costs';
export * from './file/address-file-encoder';
export { ROMAN_NUMERALS, splitAddressWords, STREET_TYPES } from './file/address-words';
export type { House } from './file/house-codec';
export * from './geocode-address';
