export { WrongInfoScreen as default } from '../features/places';
