export type { RoadClass } from '../format/road-class';
export type { Road, SettlementLookup } from './road';
