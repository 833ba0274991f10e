export { SelfCheckScreen as default } from '../../features/help';
