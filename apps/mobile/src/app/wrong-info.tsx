export { WrongInfoScreen as default } from '../features/submissions';
