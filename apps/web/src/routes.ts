import type { RouteObject } from 'react-router';
import { AccountPage } from './features/account';
import { PrivacyPage, TermsPage } from './features/legal';
import { SiteLayout } from './layout/site-layout';
import { RouteErrorPage, LoadingState, NotFoundPage } from './ui';

const loadRoadEvents = () => import('./features/road-events');

// With the object form of `lazy`, a failed import renders a blank page instead of `ErrorBoundary`.
const PAGE_ROUTES: RouteObject[] = [
  {
    lazy: async () => ({ Component: (await loadRoadEvents()).RoadMapLayout }),
    children: [
      { index: true, lazy: async () => ({ Component: (await loadRoadEvents()).EventListPanel }) },
      {
        path: 'road-events/:id',
        lazy: async () => ({ Component: (await loadRoadEvents()).EventPanel }),
      },
      { path: 'report', lazy: async () => ({ Component: (await loadRoadEvents()).ReportPanel }) },
    ],
  },
  {
    path: 'back-office/*',
    lazy: async () => ({ Component: (await import('./features/back-office')).BackOffice }),
  },
  { path: 'account', Component: AccountPage },
  { path: 'privacy', Component: PrivacyPage },
  { path: 'terms', Component: TermsPage },
  { path: '*', Component: NotFoundPage },
];

export const ROUTES: RouteObject[] = [
  {
    Component: SiteLayout,
    children: [
      { ErrorBoundary: RouteErrorPage, HydrateFallback: LoadingState, children: PAGE_ROUTES },
    ],
  },
];
