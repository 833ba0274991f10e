export { AccountScreen } from './account-screen';
export { MemberGate } from './member-gate';
export { SignInScreen } from './sign-in/sign-in-screen';
export { SuspensionBanner } from './suspension-banner';
export { useExpiredSessionPrompt } from './use-expired-session-prompt';
