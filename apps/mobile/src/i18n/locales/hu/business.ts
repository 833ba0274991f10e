import type { business as en } from '../en/business';

export const business: typeof en = {};
