export { createDriveService } from './service/drive-service';
