import type { drive as en } from '../en/drive';

export const drive: typeof en = {};
