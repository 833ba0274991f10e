export * from './byte-source';
export * from './engine/alert-engine';
export { areAlertsPaused, FIX_TIMEOUT_MS } from './engine/alert-rules';
export type * from './engine/drive-state';
export { decodeTrip, encodeTrip, type Trip } from './habits/trip';
export { createTurnHistory, type TurnHistory } from './habits/turn-history';
export * from './network/shortest-route';
export { openStreetNetwork, type StreetNetwork } from './network/street-network';
export type * from './street-lookup';
