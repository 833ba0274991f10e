export { CardRequestScreen as default } from '../features/wallet';
