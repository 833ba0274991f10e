import { serveWorkerTask } from '../../../infrastructure/worker-task';
import { tryParseEvents } from './parse-events';

await serveWorkerTask(tryParseEvents);
