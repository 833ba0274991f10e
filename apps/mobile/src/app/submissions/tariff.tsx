export { TariffScreen as default } from '../../features/submissions';
