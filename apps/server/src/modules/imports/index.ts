import type { ServerModule } from '../../server-module';
import { registerImportRoutes } from './routes';

export { importCommand, loadCommand } from './commands';
export { planImport } from './import-plan';
export { parkingZoneTarget, placeTarget } from './import-targets';
export { loadDataset } from './load-dataset';
export { parseParkingZones } from './parsing/parse-parking-zones';

export const importsModule: ServerModule = { registerRoutes: registerImportRoutes };
