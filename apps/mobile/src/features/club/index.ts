export { CardRequestScreen } from './card-request-screen';
export { ClubScreen } from './club-screen';
