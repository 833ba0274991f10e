import type { ServerModule } from '../../server-module';
import { runImportsJob } from './import-queue';
import { registerImportRoutes } from './routes';

export { importCommand, loadCommand } from './commands';
export { loadDataset } from './load-dataset';
export { parseParkingZones } from './parsing/parse-parking-zones';
export { placeImporter } from './place-importer';

export const importsModule: ServerModule = {
  routeGroups: [registerImportRoutes],
  jobs: [runImportsJob],
};
