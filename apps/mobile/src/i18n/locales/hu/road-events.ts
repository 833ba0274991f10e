import type { roadEvents as en } from '../en/road-events';

export const roadEvents: typeof en = {};
