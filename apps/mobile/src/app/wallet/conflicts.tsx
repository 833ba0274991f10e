export { CardConflictsScreen as default } from '../../features/wallet';
