export { LicensesScreen as default } from '../../features/help';
