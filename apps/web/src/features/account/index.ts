export { AccountPage } from './account-page';
export { RequireSignIn, SuspensionAlert, useUser } from './session';
