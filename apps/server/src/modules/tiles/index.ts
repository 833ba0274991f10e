import type { ServerModule } from '../../server-module';
import { registerTileRoutes } from './routes';

export const tilesModule: ServerModule = { registerRoutes: registerTileRoutes };
