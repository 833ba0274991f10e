import type { ServerModule } from '../../server-module';
import { registerImportRoutes } from './routes';

export { importCommand, loadCommand } from './commands';
export { loadDataset } from './load-dataset';
export { parseParkingZones } from './parsing/parse-parking-zones';

export const importsModule: ServerModule = { routeGroups: [registerImportRoutes] };
