import type { ServerModule } from '../../server-module';
import { registerAuditRoutes } from './routes';

export const auditModule: ServerModule = { routeGroups: [registerAuditRoutes] };
