export { ClaimScreen as default } from '../../features/business';
