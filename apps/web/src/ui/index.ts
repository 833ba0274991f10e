export { ConfirmDialog } from './confirm-dialog';
export { DateTimeField, formatLocalDateTime, parseLocalDateTime } from './date-time-field';
export { DiscardGuard } from './discard-guard';
export { LegendKey } from './legend-key';
export { Page, SectionHeading, SiteFooter, usePageTitle } from './page';
export { ErrorAlert, LoadingState, QueryState } from './states';
