export { CardRequestScreen as default } from '../../features/club';
