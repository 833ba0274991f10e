import type { parking as en } from '../en/parking';

export const parking: typeof en = {};
