export const SHORTCUT_KEYS = { next: 'J', previous: 'K', approve: 'A', reject: 'R', edit: 'E' };
