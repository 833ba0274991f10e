/** Starts the notification id of every push message, which lets the app dismiss only those. */
export const PUSH_ID_PREFIX = 'push-';
