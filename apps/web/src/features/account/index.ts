export { AccountPage } from './account-page';
export { RequireSignIn, useUser } from './session';
