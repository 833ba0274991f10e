export { AddCardScreen as default } from '../../features/wallet';
