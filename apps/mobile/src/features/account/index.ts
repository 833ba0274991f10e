export { AccountScreen } from './account-screen';
export { ContributorGate } from './contributor-gate';
export { MemberGate } from './member-gate';
export { SignInScreen } from './sign-in/sign-in-screen';
export { useExpiredSessionPrompt } from './use-expired-session-prompt';
