export type { RoadClass } from '../format/road-class';
export type { Road, SettlementLookup } from './road';
export * from './street-file-encoder';
