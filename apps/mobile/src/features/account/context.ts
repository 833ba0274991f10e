import { createRequiredContext } from '../../hooks/create-required-context';
import type { createAccountService } from './account-service';

export const [AccountContext, useAccountService] =
  createRequiredContext<Awaited<ReturnType<typeof createAccountService>>>('AccountContext');
