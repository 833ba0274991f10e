import type { ServerModule } from '../../server-module';
import { registerRoutes } from './routes';

export const tilesModule: ServerModule = { registerRoutes };
