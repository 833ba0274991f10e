export { createWalletService } from './service/wallet-service';
