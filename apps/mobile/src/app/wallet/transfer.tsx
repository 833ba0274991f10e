export { CardTransferScreen as default } from '../../features/wallet';
