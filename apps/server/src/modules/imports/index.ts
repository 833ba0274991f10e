import type { ServerModule } from '../../server-module';
import { runImportsJob } from './import-queue';
import { registerImportRoutes } from './routes';

export {
  addDefault,
  createImportCommand,
  formatChanges,
  formatDatasetChanges,
  loadCommand,
  type ImportOptions,
} from './commands';
export { importEventFile } from './events/import-event-file';
export { parseEventFile, planEventImport } from './events/plan-event-import';
export { IMPORT_LOCK_NAME } from './import-file';
export { loadDataset } from './load-dataset';
export { ImportFileError } from './parsing/errors';
export { parseParkingZones } from './parsing/parse-parking-zones';
export { placeImporter } from './place-importer';

export const importsModule: ServerModule = {
  routeGroups: [registerImportRoutes],
  jobs: [runImportsJob],
};
