export { SubmissionsScreen as default } from '../../features/submissions';
