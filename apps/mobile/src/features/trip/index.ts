export { NavigateButton } from './navigate/navigate-button';
