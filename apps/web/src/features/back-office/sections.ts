import {
  BadgePercent,
  Bug,
  CalendarSync,
  CreditCard,
  Inbox,
  Mail,
  MapPin,
  ReceiptText,
  Rss,
  ScrollText,
  SquareParking,
  TriangleAlert,
  Upload,
  Users,
} from 'lucide-react';
import { AppErrorsPage } from './app-errors-page';
import { AuditLogPage } from './audit-log/audit-log-page';
import { CardProgramsPage } from './club/card-programs-page';
import { CardRequestsPage } from './club/card-requests-page';
import { ImportPage } from './imports/import-page';
import { MembersPage } from './members-page';
import { RulesPage } from './parking/rules-page';
import { SwappedDaysPage } from './parking/swapped-days-page';
import { ZonesPage } from './parking/zones-page';
import { PlacesPage } from './places/places-page';
import { PromotionsPage } from './places/promotions-page';
import { QueuePage } from './queue/queue-page';
import { RoadEventsPage } from './road-events/road-events-page';
import { SourcesPage } from './sources-page';

export const SECTIONS = [
  { name: 'queue', path: '', Icon: Inbox, Component: QueuePage },
  { name: 'roadEvents', path: '/road-events', Icon: TriangleAlert, Component: RoadEventsPage },
  { name: 'places', path: '/places', Icon: MapPin, Component: PlacesPage },
  { name: 'promotions', path: '/promotions', Icon: BadgePercent, Component: PromotionsPage },
  { name: 'zones', path: '/parking-zones', Icon: SquareParking, Component: ZonesPage },
  { name: 'parkingRules', path: '/parking-rules', Icon: ReceiptText, Component: RulesPage },
  { name: 'swappedDays', path: '/swapped-days', Icon: CalendarSync, Component: SwappedDaysPage },
  { name: 'cardRequests', path: '/card-requests', Icon: Mail, Component: CardRequestsPage },
  { name: 'cardPrograms', path: '/card-programs', Icon: CreditCard, Component: CardProgramsPage },
  { name: 'imports', path: '/imports', Icon: Upload, Component: ImportPage },
  { name: 'sources', path: '/sources', Icon: Rss, Component: SourcesPage },
  { name: 'members', path: '/members', Icon: Users, Component: MembersPage },
  { name: 'auditLog', path: '/audit-log', Icon: ScrollText, Component: AuditLogPage },
  { name: 'appErrors', path: '/app-errors', Icon: Bug, Component: AppErrorsPage },
] as const;
