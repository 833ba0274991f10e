export { ConfirmDialog } from './confirm-dialog';
export { DateTimeField, formatLocalDateTime, parseLocalDateTime } from './date-time-field';
export { DialogActions } from './dialog-actions';
export { DiscardGuard } from './discard-guard';
export { RouteErrorPage, NotFoundPage } from './error-pages';
export { CategoryIcon } from './category-icon';
export { Page, SectionHeading, SiteFooter, usePageTitle } from './page';
export { ErrorAlert, LoadingState, QueryState } from './states';
