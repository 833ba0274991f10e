export { resolveIncomingLink as redirectSystemPath } from '../platform/links/expo-incoming-link';
