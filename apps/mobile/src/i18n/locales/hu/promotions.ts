import type { promotions as en } from '../en/promotions';

export const promotions: typeof en = {};
