export { EventPanel } from './detail/event-panel';
export { EventListPanel } from './list/event-list-panel';
export { ReportPanel } from './report/report-panel';
export { RoadMapLayout } from './road-map-layout';
export { useCurrentTimeMs } from './use-current-time';
