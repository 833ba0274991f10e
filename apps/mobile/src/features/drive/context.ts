import { createRequiredContext } from '../../hooks/create-required-context';
import type { createDriveService } from './service/drive-service';

export const [DriveContext, useDriveService] =
  createRequiredContext<Awaited<ReturnType<typeof createDriveService>>>('DriveContext');
