export { RoadEventScreen } from './detail/road-event-screen';
export { VoteButtons } from './detail/vote-buttons';
export { ReportNotices } from './report-notices';
export { EventTypeGrid } from './report/event-type-grid';
export { ReportScreen } from './report/report-screen';
export { useReportSubmission } from './report/use-report-submission';
export { getRoadEventHref } from './road-event-paths';
export { useRoadEventMarkers } from './use-road-event-markers';
