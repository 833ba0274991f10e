export { HomeScreen as default } from '../../features/map';
