export { HomeScreen } from './home/home-screen';
export { PlaceMap } from './place-map';
