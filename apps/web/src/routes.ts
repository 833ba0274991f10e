import type { RouteObject } from 'react-router';
import { AccountPage } from './features/account';
import { PrivacyPage, TermsPage } from './features/legal';
import { SiteLayout } from './layout/site-layout';
import { RouteErrorPage, LoadingState, NotFoundPage } from './ui';

const loadRoadEvents = () => import('./features/road-events');

const PAGE_ROUTES: RouteObject[] = [
  {
    lazy: { Component: async () => (await loadRoadEvents()).RoadMapLayout },
    children: [
      { index: true, lazy: { Component: async () => (await loadRoadEvents()).EventListPanel } },
      {
        path: 'road-events/:id',
        lazy: { Component: async () => (await loadRoadEvents()).EventPanel },
      },
      { path: 'report', lazy: { Component: async () => (await loadRoadEvents()).ReportPanel } },
    ],
  },
  {
    path: 'back-office/*',
    lazy: { Component: async () => (await import('./features/back-office')).BackOffice },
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
