export {
  getMinuteOfWeek,
  MINUTES_PER_WEEK,
  type ConditionalLimit,
} from '../format/conditional-limit';
export type { RoadClass } from '../format/road-class';
export type { Road, SettlementLookup } from './road';
export * from './street-file-encoder';
