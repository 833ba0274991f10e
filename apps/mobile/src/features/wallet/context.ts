import { createRequiredContext } from '../../hooks/create-required-context';
import type { createWalletService } from './service/wallet-service';

export const [WalletContext, useWalletService] =
  createRequiredContext<Awaited<ReturnType<typeof createWalletService>>>('WalletContext');
