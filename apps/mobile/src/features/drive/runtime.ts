export { createDriveService, type DriveService } from './service/drive-service';
