export { HelpScreen } from './help-screen';
export { LicensesScreen } from './licenses-screen';
export { SelfCheckScreen } from './self-check/self-check-screen';
