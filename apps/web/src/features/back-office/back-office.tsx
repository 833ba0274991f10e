import { cardRequestRoutes } from '@guide/core/club';
import { LANGUAGES } from '@guide/core/text';
import { Badge, NavLink as MantineNavLink, Text } from '@mantine/core';
import type { i18n as I18n } from 'i18next';
import {
  BadgePercent,
  CalendarSync,
  CreditCard,
  Inbox,
  Mail,
  MapPin,
  ScrollText,
  SquareParking,
  TriangleAlert,
  Upload,
  Users,
} from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Route, Routes, useLocation } from 'react-router';
import { backOffice as en } from '../../i18n/locales/en/back-office';
import { backOffice as hu } from '../../i18n/locales/hu/back-office';
import { NotFoundPage } from '../../layout/error-pages';
import { Page } from '../../ui';
import { RequireSignIn, useUser } from '../account';
import { AuditLogPage } from './audit-log/audit-log-page';
import classes from './back-office.module.css';
import { CardProgramsPage } from './club/card-programs-page';
import { CardRequestsPage } from './club/card-requests-page';
import { ImportPage } from './imports/import-page';
import { MembersPage } from './members-page';
import { SwappedDaysPage } from './parking/swapped-days-page';
import { ZonesPage } from './parking/zones-page';
import { PlacesPage } from './places/places-page';
import { PromotionsPage } from './places/promotions-page';
import { QueuePage } from './queue/queue-page';
import { useQueue } from './queue/use-queue';
import { RoadEventsPage } from './road-events/road-events-page';
import { useRouteQuery } from './shared';

const SECTIONS = [
  { name: 'queue', path: '', Icon: Inbox, Component: QueuePage },
  { name: 'roadEvents', path: '/road-events', Icon: TriangleAlert, Component: RoadEventsPage },
  { name: 'places', path: '/places', Icon: MapPin, Component: PlacesPage },
  { name: 'promotions', path: '/promotions', Icon: BadgePercent, Component: PromotionsPage },
  { name: 'zones', path: '/parking-zones', Icon: SquareParking, Component: ZonesPage },
  { name: 'swappedDays', path: '/swapped-days', Icon: CalendarSync, Component: SwappedDaysPage },
  { name: 'cardRequests', path: '/card-requests', Icon: Mail, Component: CardRequestsPage },
  { name: 'cardPrograms', path: '/card-programs', Icon: CreditCard, Component: CardProgramsPage },
  { name: 'imports', path: '/imports', Icon: Upload, Component: ImportPage },
  { name: 'members', path: '/members', Icon: Users, Component: MembersPage },
  { name: 'auditLog', path: '/audit-log', Icon: ScrollText, Component: AuditLogPage },
] as const;
type SectionName = (typeof SECTIONS)[number]['name'];

/** The texts are part of this chunk, so that visitors of the public pages do not download them. */
function addTranslations(i18n: I18n): void {
  if (i18n.hasResourceBundle('en', 'backOffice')) return;
  for (const language of LANGUAGES) {
    const texts = { en, hu }[language];
    i18n.addResourceBundle(language, 'backOffice', texts);
    i18n.addResourceBundle(language, 'common', { problems: texts.problems }, true);
  }
}

function Workspace() {
  const { t } = useTranslation('backOffice');
  const { pathname } = useLocation();
  const navigationRef = useRef<HTMLElement>(null);
  const openCounts: Partial<Record<SectionName, number>> = {
    queue: useQueue({}).data?.totalCount,
    cardRequests: useRouteQuery(cardRequestRoutes.listRequests, { query: {} }).data?.totalCount,
  };
  useEffect(() => {
    navigationRef.current
      ?.querySelector('[aria-current]')
      ?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, [pathname]);

  return (
    <div className={classes.workspace}>
      <nav ref={navigationRef} aria-label={t('title')} className={classes.navigation}>
        {SECTIONS.map(({ name, path, Icon }) => (
          <MantineNavLink
            key={name}
            component={NavLink}
            end
            to={`/back-office${path}`}
            label={t(`${name}.title`)}
            leftSection={<Icon size={18} />}
            rightSection={
              Boolean(openCounts[name]) && <Badge variant="filled">{openCounts[name]}</Badge>
            }
          />
        ))}
      </nav>
      <Routes>
        {SECTIONS.map(({ name, path, Component }) => (
          <Route key={name} path={path} element={<Component />} />
        ))}
        <Route path="*" element={<NotFoundPage />} />
      </Routes>
    </div>
  );
}

export function BackOffice() {
  addTranslations(useTranslation().i18n);
  const { t } = useTranslation('backOffice');
  if (useUser()?.role === 'moderator') return <Workspace />;
  return (
    <Page title={t('title')}>
      <RequireSignIn prompt={t('moderatorsOnly')}>
        {() => <Text>{t('moderatorsOnly')}</Text>}
      </RequireSignIn>
    </Page>
  );
}
