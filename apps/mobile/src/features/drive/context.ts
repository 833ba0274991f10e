import { createRequiredContext } from '../../hooks/create-required-context';
import type { DriveService } from './service/drive-service';

export const [DriveContext, useDriveService] = createRequiredContext<DriveService>('DriveContext');
