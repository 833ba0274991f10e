export { ReportScreen as default } from '../features/road-events';
