import { serveWorkerTask } from '../../infrastructure/worker-task';
import { runImportJob } from './run-import-job';

await serveWorkerTask(runImportJob);
